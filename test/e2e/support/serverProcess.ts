import {exitWith} from '../../../dev/server/setupProblem';
import {startStack} from '../../../dev/server/stack';
import {addExpert} from '../../../server/src/accounts/experts';

process.on('disconnect', () => process.exit());

startStack(JSON.parse(process.argv[2]!)).then(({server}) => {
  process.on('message', async (email: string) => {
    await addExpert(server.context, email);
    process.send!(email);
  });
  process.send!('ready');
}, exitWith);
