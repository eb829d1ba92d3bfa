import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { journalLayoutSetting } from '../../store/library/librarySettings';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { reportSaveFailure } from '../../store/toast';
import { ScalePressable } from '../common/ScalePressable';

const OPTIONS = [
  { layout: 'rows', icon: List, label: 'Rows' },
  { layout: 'wall', icon: LayoutGrid, label: 'Poster wall' },
] as const;

export function LayoutToggle() {
  const session = useSession();
  const currentLayout = useSetting(journalLayoutSetting);

  return (
    <View role="radiogroup" aria-label="Layout" style={styles.toggle}>
      <View style={styles.track} />
      {OPTIONS.map(({ layout, icon: Glyph, label }) => {
        const isSelected = layout === currentLayout;
        const color = isSelected ? colors.accentText : colors.textSecondary;
        return (
          <ScalePressable
            key={layout}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() =>
              reportSaveFailure(
                session,
                session.settings.setValue(journalLayoutSetting, layout),
              )
            }
            style={styles.target}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              <Glyph
                size={18}
                color={color}
                fill={isSelected ? color : 'none'}
              />
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  target: {
    width: 46,
    height: sizes.touchTarget,
    paddingHorizontal: 3,
    paddingVertical: 7,
  },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.accentSelected },
});
