import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { LogoMark } from '../common/LogoMark';

/** Starts a conversation that asks for the assistant's opinion of `title`. */
export function AskOpinionCard({ title }: { title: Title }) {
  const navigation = useNavigation();
  const prompt = `Is ${title.name} (${title.year}) worth my evening?`;

  return (
    <Card
      onPress={() => navigation.navigate('Conversation', { prompt })}
      style={styles.card}
    >
      <LogoMark size={30} />
      <View style={styles.text}>
        <AppText variant="label">Is it worth my evening?</AppText>
        <AppText variant="caption" color="textSecondary">
          An honest take, no spoilers
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
