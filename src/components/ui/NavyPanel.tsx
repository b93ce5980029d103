import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gradient} from './Gradient';

export function NavyPanel({
  className = 'gap-2 p-[18px]',
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  return (
    <View className="overflow-hidden rounded-card bg-navy">
      <Gradient from="navy-deep" to="navy-light" />
      <View className={className}>{children}</View>
    </View>
  );
}
