import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, motion } from '../../constants/theme';
import { Collapsible } from '../common/Collapsible';
import { SWIPE_ACTION_WIDTH, SwipeAction } from './SwipeAction';

/** The methods change on every render, so a row is identified by their ref. */
export type SwipeableRef = RefObject<SwipeableMethods | null>;

/** Holds the list's open row, which closes when another one opens. */
export const OpenRowContext =
  createContext<RefObject<SwipeableRef | null> | null>(null);

interface SwipeableRowProps {
  titleId: string;
  onRemove: () => Promise<unknown>;
  /** Called by a swipe to the right, which needs no further tap. */
  onMarkWatched?: () => void;
  /** Receives props for `TitleRow`, which offer the same actions to screen readers. */
  children: (
    actionProps: AccessibilityProps & { onPress?: () => void },
  ) => ReactNode;
}

interface RowState {
  titleId: string;
  phase: 'closed' | 'revealed' | 'removing';
  /** A new key remounts the swipeable, whose own `reset` leaves its tap gesture enabled. */
  key: number;
}

const REMOVE_ACTION = { name: 'remove', label: 'Remove' };
const WATCHED_ACTION = { name: 'markWatched', label: 'Mark watched' };

function resetRow(state: RowState, titleId: string): RowState {
  const key = state.phase === 'closed' ? state.key : state.key + 1;
  return { titleId, phase: 'closed', key };
}

export function SwipeableRow({
  titleId,
  onRemove,
  onMarkWatched,
  children,
}: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openRowRef = useContext(OpenRowContext);
  const [state, setState] = useState<RowState>({
    titleId,
    phase: 'closed',
    key: 0,
  });
  // The list recycles a row for another title.
  if (state.titleId !== titleId) {
    setState(resetRow(state, titleId));
  }
  const isRevealed = state.phase !== 'closed';

  function changePhase(from: RowState['phase'], to: RowState['phase']) {
    setState(current =>
      current.phase === from ? { ...current, phase: to } : current,
    );
  }

  function revealActions() {
    changePhase('closed', 'revealed');
    if (openRowRef && openRowRef.current !== swipeableRef) {
      openRowRef.current?.current?.close();
      openRowRef.current = swipeableRef;
    }
  }

  function removeRow() {
    changePhase(state.phase, 'removing');
    setTimeout(async () => {
      await onRemove();
      // Reopens the row after a failed write, and readies it for Undo.
      setState(current => resetRow(current, current.titleId));
    }, motion.collapseMs);
  }

  function markWatched() {
    swipeableRef.current?.close();
    onMarkWatched?.();
  }

  function renderRemoveAction() {
    return (
      <SwipeAction
        label="Remove"
        icon={Trash}
        isDestructive
        isRevealed={isRevealed}
        onPress={removeRow}
      />
    );
  }

  function renderWatchedAction() {
    return (
      <SwipeAction
        label="Watched"
        icon={Check}
        isRevealed={isRevealed}
        onPress={markWatched}
      />
    );
  }

  return (
    <Collapsible key={state.key} isCollapsed={state.phase === 'removing'}>
      <Swipeable
        ref={swipeableRef}
        overshootFriction={8}
        onSwipeableOpenStartDrag={revealActions}
        onSwipeableWillOpen={direction =>
          direction === SwipeDirection.RIGHT ? markWatched() : revealActions()
        }
        leftThreshold={SWIPE_ACTION_WIDTH}
        onSwipeableClose={() => changePhase('revealed', 'closed')}
        renderRightActions={renderRemoveAction}
        renderLeftActions={onMarkWatched && renderWatchedAction}
        childrenContainerStyle={isRevealed ? styles.revealedRow : styles.row}
      >
        {children({
          // The end of a swipe, or a tap that closes the row, must not open the title.
          onPress: isRevealed ? () => {} : undefined,
          accessibilityActions: onMarkWatched
            ? [WATCHED_ACTION, REMOVE_ACTION]
            : [REMOVE_ACTION],
          onAccessibilityAction: ({ nativeEvent }) =>
            nativeEvent.actionName === REMOVE_ACTION.name
              ? removeRow()
              : markWatched(),
        })}
      </Swipeable>
    </Collapsible>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.background },
  revealedRow: { backgroundColor: colors.surface },
});
