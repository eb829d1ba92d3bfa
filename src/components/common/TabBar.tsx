import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { ToastClearance } from './ToastClearance';

interface TabBarProps extends BottomTabBarProps {
  /** The icon of each route, by route name. The name is also the label. */
  icons: Record<string, LucideIcon>;
}

export function TabBar({ state, navigation, insets, icons }: TabBarProps) {
  return (
    <ToastClearance
      role="tablist"
      style={[styles.bar, { marginBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = icons[route.name];

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {icon && (
              <Icon
                icon={icon}
                size={sizes.tabIcon}
                color={isSelected ? 'accent' : 'textTertiary'}
              />
            )}
            <AppText
              variant="micro"
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              maxFontSizeMultiplier={1.25}
              numberOfLines={1}
            >
              {route.name}
            </AppText>
          </ScalePressable>
        );
      })}
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.tabBarHeight,
    paddingTop: spacing.xs,
  },
});
