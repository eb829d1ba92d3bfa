import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { MAX_BAR_FONT_SCALE, motion } from '../../constants/theme';
import { getTitleKey } from '../../domain/library/titleReference';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import type { TitleReference } from '../../types/records';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { TitleSearch } from './TitleSearch';
import { formatQuotedName } from './viewingText';

/** "Find it": attaches every record of the unmatched `title` to a title that the viewer picks. */
export function FindTitleButton({ title }: { title: TitleReference }) {
  const [isOpen, setIsOpen] = useState(false);
  const { attachTitle } = useLibraryActions();
  const heading = formatQuotedName(title);
  const closeSheet = () => setIsOpen(false);

  function chooseTitle(chosenTitle: Title): void {
    closeSheet();
    // The write removes this row, so the sheet closes first.
    setTimeout(
      () => attachTitle(getTitleKey(title), chosenTitle),
      motion.collapseMs,
    );
  }

  return (
    <>
      <Button
        label="Find it"
        accessibilityLabel={`Find ${title.name}`}
        icon={Search}
        variant="tinted"
        size="compact"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={heading}
        onClose={closeSheet}
        header={
          <SheetHeader
            overline="Which one is it?"
            title={heading}
            onClose={closeSheet}
          />
        }
      >
        <TitleSearch name={title.name} onChoose={chooseTitle} />
      </Sheet>
    </>
  );
}
