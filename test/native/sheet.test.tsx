import './support/screenLibraries';
import {render, screen} from '@testing-library/react-native';
import {Sheet} from '../../src/components/ui/Sheet';
import {SheetHost} from '../../src/components/ui/SheetHost';

// Metro bundles the library's source, and Jest would load its CommonJS build.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// An open sheet logs the library's own warnings: Reanimated dependencies, and no native scroll view.
jest.spyOn(console, 'warn').mockImplementation(() => {});

// Relies on `patches/@gorhom+bottom-sheet`. Jest emits no layout event, so the sheet never opens.
it('removes a sheet that unmounts before its first layout', async () => {
  render(
    <SheetHost>
      <Sheet title="Plans" onClose={jest.fn()} children={null} />
    </SheetHost>,
  );
  await screen.findByText('Plans');

  screen.rerender(<SheetHost children={null} />);

  expect(screen.queryAllByText('Plans').length).toBe(0);
});
