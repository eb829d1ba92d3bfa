import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFittingTitles } from '../../api/sessionFilters';
import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { tonightFiltersSetting } from '../../store/sessionFilters/sessionFilterSettings';
import { reportSaveFailure } from '../../store/toast';
import { hasActiveFilter } from '../../utils/hasActiveFilter';
import { Button } from '../common/Button';
import { ResetButton } from '../common/ResetButton';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { StatusText } from '../common/StatusText';
import { SessionFilterFields } from '../sessionFilters/SessionFilterFields';
import { formatFittingCount } from '../sessionFilters/sessionFilterText';

interface TonightFilterSheetProps {
  visible: boolean;
  onClose: () => void;
}

const TITLE = 'What fits tonight?';

/** Saves the choices on closing, in any way, so that no pick is used up behind the sheet. */
export function TonightFilterSheet({
  visible,
  onClose,
}: TonightFilterSheetProps) {
  const session = useSession();
  const savedFilters = useSetting(tonightFiltersSetting);
  const [filters, setFilters] = useState(savedFilters);
  const fittingTitles = useFittingTitles(filters, visible);

  function saveFilters() {
    void reportSaveFailure(
      session,
      session.settings.setValue(tonightFiltersSetting, filters),
    );
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={TITLE}
      onClose={saveFilters}
      header={
        <SheetHeader
          title={TITLE}
          onClose={saveFilters}
          action={
            <ResetButton
              disabled={!hasActiveFilter(filters)}
              onPress={() => setFilters({})}
            />
          }
        />
      }
      footer={
        <View style={styles.footer}>
          <StatusText
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatFittingCount(fittingTitles, filters.kind)}
          </StatusText>
          <Button label="Show my pick" onPress={saveFilters} />
        </View>
      }
    >
      <SessionFilterFields filters={filters} isOnSheet onChange={setFilters} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gridGap },
});
