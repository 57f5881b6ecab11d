import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/common/ui/app-text';
import { Icon } from '../components/common/ui/icon';
import { Touchable } from '../components/common/ui/touchable';
import { useUnreadNotifications } from '../hooks/notifications/use-notifications';
import { formatBadgeCount } from '../lib/format/format-text';
import { createThemedStyles, RADIUS, SOLID_COLORS, SPACING } from '../theme';

const TABS = [
  { name: 'Jobs', icon: 'car-sport' },
  { name: 'Updates', icon: 'notifications' },
  { name: 'Users', icon: 'people' },
  { name: 'Profile', icon: 'person-circle' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useUnreadNotifications().length;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const hasBadge = name === 'Updates' && unreadCount > 0;
        const color = isSelected ? 'primaryText' : 'secondaryText';

        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={hasBadge ? `${name}, ${formatBadgeCount(unreadCount)} unread` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="chip" color={color} isFitted>
              {name}
            </AppText>
            {hasBadge && (
              <View style={styles.badge}>
                <AppText variant="chip" color="onSolid">
                  {formatBadgeCount(unreadCount)}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 11, paddingBottom: SPACING.small },
  badge: {
    position: 'absolute',
    top: 5,
    left: '52%',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
    borderWidth: 2,
    borderColor: colors.header,
    borderRadius: RADIUS.round,
    backgroundColor: SOLID_COLORS.danger,
  },
}));
