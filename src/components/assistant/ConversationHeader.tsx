import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useOpenAsk } from '../../hooks/useOpenAsk';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';

export function ConversationHeader({ title }: { title?: string }) {
  const navigation = useNavigation();
  const openAsk = useOpenAsk();
  return (
    <ScreenHeader
      title={title}
      onBack={navigation.goBack}
      buttonVariant="plain"
      action={
        <IconButton
          icon={SquarePen}
          variant="plain"
          accessibilityLabel="New conversation"
          onPress={openAsk}
        />
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
