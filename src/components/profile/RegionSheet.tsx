import { useRegions } from '../../api/platforms';
import { LoadingView } from '../common/LoadingView';
import { OptionRow } from '../common/OptionRow';
import { RetryRow } from '../common/RetryRow';
import { SettingsGroup } from '../common/SettingsGroup';
import { Sheet } from '../common/Sheet';
import { Skeleton } from '../common/Skeleton';

interface RegionSheetProps {
  visible: boolean;
  region: string;
  onSelect: (region: string) => void;
  onClose: () => void;
}

export function RegionSheet({
  visible,
  region,
  onSelect,
  onClose,
}: RegionSheetProps) {
  const { data: regions, isError, isFetching, refetch } = useRegions();

  function selectRegion(code: string) {
    onSelect(code);
    onClose();
  }

  return (
    <Sheet visible={visible} title="Your region" onClose={onClose}>
      {regions && (
        <SettingsGroup>
          {regions.map(({ code, name }) => (
            <OptionRow
              key={code}
              label={name}
              isSelected={code === region}
              onPress={() => selectRegion(code)}
            />
          ))}
        </SettingsGroup>
      )}
      {!regions && isError && (
        <RetryRow
          title="Couldn’t load the regions"
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {!regions && !isError && (
        <LoadingView label="Loading regions">
          <Skeleton height={240} />
        </LoadingView>
      )}
    </Sheet>
  );
}
