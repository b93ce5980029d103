import type {User} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconDisc} from '../ui/IconDisc';
import {NavyPanel} from '../ui/NavyPanel';
import {Text} from '../ui/Text';

export function Identity({user: {role, name, email}}: {user: User}) {
  const {t} = useTranslation();
  return (
    <NavyPanel className="flex-row items-center gap-3.5 px-[18px] py-5">
      <IconDisc
        icon={role === 'expert' ? 'account-tie-outline' : 'account-outline'}
        tone="gold"
        size={52}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="gold-light">
          {t(`terms.role.${role}`)}
        </Text>
        <Text variant={name ? 'heading' : 'strong'} color="white">
          {name ?? email}
        </Text>
        {name !== null && (
          <Text variant="caption" color="sky">
            {email}
          </Text>
        )}
      </View>
    </NavyPanel>
  );
}
