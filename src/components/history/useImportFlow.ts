import { useEffect, useRef, useState } from 'react';

import type { Backup } from '../../domain/history/backup';
import {
  interpretRows,
  type FileAnswers,
  type FileQuestion,
  type RowFile,
} from '../../domain/history/historyFile';
import { HistoryFileError } from '../../domain/history/historyFileError';
import type { RowGroup } from '../../domain/history/rowGroups';
import { matchRows } from '../../store/history/matchRows';
import { pickHistoryFile } from '../../store/history/pickHistoryFile';
import { getProfile, getToday } from '../../store/profile/viewer';
import { useSession } from '../../store/session/useSession';
import type { History, TitleMatch } from '../../types/history';
import type { PickProblem } from './importText';

type ImportStep =
  | { kind: 'start'; isPicking?: boolean }
  | { kind: 'rejected'; problem: PickProblem }
  | {
      kind: 'question';
      question: FileQuestion;
      onAnswer: (answer: FileAnswers) => void;
    }
  | { kind: 'matching'; history: History; fraction: number }
  | { kind: 'unreachable'; onRetry: () => void }
  | {
      kind: 'review';
      history: History;
      groups: RowGroup[];
    }
  | { kind: 'backup'; backup: Backup }
  | { kind: 'done'; titleCount: number };

/** Takes a file from the picker to its review. It writes nothing. */
export function useImportFlow() {
  const session = useSession();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function matchHistory(
    history: History,
    matches = new Map<string, TitleMatch>(),
  ): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;

    function showStep(nextStep: ImportStep): void {
      if (!signal.aborted) {
        setStep(nextStep);
      }
    }

    showStep({ kind: 'matching', history, fraction: 0 });
    try {
      const groups = await matchRows(
        session.services.catalogue,
        getProfile(session).region,
        history.rows,
        {
          matches,
          signal,
          onProgress: fraction =>
            showStep({ kind: 'matching', history, fraction }),
        },
      );
      showStep({ kind: 'review', history, groups });
    } catch {
      showStep({
        kind: 'unreachable',
        onRetry: () => matchHistory(history, matches),
      });
      controller.abort();
    }
  }

  function continueWith(file: RowFile, answers: FileAnswers): void {
    const result = interpretRows(file, answers, getToday(session));
    if (result.kind === 'history') {
      void matchHistory(result.history);
    } else {
      setStep({
        kind: 'question',
        question: result,
        onAnswer: answer => continueWith(file, { ...answers, ...answer }),
      });
    }
  }

  async function pickFile(): Promise<void> {
    setStep({ kind: 'start', isPicking: true });
    try {
      const file = await pickHistoryFile(session);
      if (file?.kind === 'rows') {
        continueWith(file, {});
      } else {
        setStep(file ?? { kind: 'start' });
      }
    } catch (error) {
      const problem =
        error instanceof HistoryFileError ? error.problem : 'unreadable';
      setStep({ kind: 'rejected', problem });
    }
  }

  function restartFlow(): void {
    controllerRef.current?.abort();
    setStep({ kind: 'start' });
  }

  return {
    step,
    pickFile,
    restartFlow,
    finishFlow: (titleCount: number) => setStep({ kind: 'done', titleCount }),
  };
}
