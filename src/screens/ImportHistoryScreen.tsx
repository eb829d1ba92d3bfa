import FileX from 'lucide-react-native/icons/file-x';

import { ErrorView } from '../components/common/ErrorView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { BackupPreview } from '../components/history/BackupPreview';
import { FileQuestionView } from '../components/history/FileQuestionView';
import { ImportDone } from '../components/history/ImportDone';
import { ImportReview } from '../components/history/ImportReview';
import { ImportStart } from '../components/history/ImportStart';
import { PROBLEM_TEXTS } from '../components/history/importText';
import { MatchingProgress } from '../components/history/MatchingProgress';
import { useImportFlow } from '../components/history/useImportFlow';
import type { RootScreenProps } from '../routes/types';

export function ImportHistoryScreen({
  navigation,
}: RootScreenProps<'ImportHistory'>) {
  const { step, pickFile, restartFlow, finishFlow } = useImportFlow();

  function renderStep() {
    switch (step.kind) {
      case 'start':
        return <ImportStart isPicking={step.isPicking} onPick={pickFile} />;
      case 'rejected': {
        const { title, message } = PROBLEM_TEXTS[step.problem];
        return (
          <StateView
            illustration={FileX}
            title={title}
            message={`${message} Your library hasn’t changed.`}
            action={{ label: 'Choose another file', onPress: pickFile }}
            secondaryAction={{
              label: 'Where to get your file',
              onPress: restartFlow,
            }}
          />
        );
      }
      case 'question':
        return <FileQuestionView {...step} />;
      case 'matching':
        return <MatchingProgress {...step} onCancel={restartFlow} />;
      case 'unreachable':
        return (
          <ErrorView
            title="We can’t reach the catalogue"
            message="Nothing has changed. Check your connection and we’ll carry on from here."
            onRetry={step.onRetry}
          />
        );
      case 'review':
        return <ImportReview {...step} onImported={finishFlow} />;
      case 'backup':
        return <BackupPreview backup={step.backup} onImported={finishFlow} />;
      case 'done':
        return (
          <ImportDone titleCount={step.titleCount} onRestart={restartFlow} />
        );
    }
  }

  return (
    <Screen hasHeaderGradient testID="import-history">
      <ScreenHeader
        title={
          step.kind === 'review' ? 'Review your import' : 'Import your history'
        }
        onBack={navigation.goBack}
      />
      {renderStep()}
    </Screen>
  );
}
