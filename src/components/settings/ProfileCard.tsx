import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { SubscriptionStatus } from '../billing/SubscriptionStatus';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function ProfileCard() {
  const navigation = useNavigation();
  const { firstName } = useProfile();
  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('Profile')}
      style={styles.card}
    >
      <Avatar name={firstName} size={48} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {firstName || 'Add your name'}
        </AppText>
        <SubscriptionStatus />
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="textTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  text: { flex: 1, gap: spacing.xs / 2 },
});
