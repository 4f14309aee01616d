import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useProfile } from '../state/hooks';
import { createThemedStyles, SPACING, stateStyles } from '../theme';
import { SECTION_NAMES, showSection } from './sections';

const SECTION_ICONS = {
  Home: 'home',
  History: 'stats-chart',
  ReturnVisits: 'people',
  Meetings: 'calendar',
  Secretary: 'file-tray-full',
} as const;

// Five labels share the width, so they grow less than other text, as in the systems' own bars.
const MAX_LABEL_SCALE = 1.2;

export const BottomBar = memo(function BottomBarContent(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { member } = useProfile();
  const sectionNames = SECTION_NAMES.filter(
    name => name !== 'Secretary' || member.role === 'secretary',
  );

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {sectionNames.map(name => {
        const isSelected = name === route.name;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`sections.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.dispatch(showSection(name))}
            style={({ pressed }) => [styles.tab, pressed && stateStyles.pressed]}
          >
            <Icon
              name={isSelected ? SECTION_ICONS[name] : `${SECTION_ICONS[name]}-outline`}
              size={26}
              color={isSelected ? 'activeTabIcon' : 'textMuted'}
            />
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(`sections.${name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));
