import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Droplet from 'lucide-react-native/icons/droplet';
import Ghost from 'lucide-react-native/icons/ghost';
import Heart from 'lucide-react-native/icons/heart';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Swords from 'lucide-react-native/icons/swords';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { Advisories, Title } from '../../types/catalogue';
import { capitalizeText, formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { SectionHeading } from '../common/SectionHeading';
import { ContentMeter } from './ContentMeter';

const METERS = [
  { field: 'violence', label: 'Violence', icon: Swords },
  { field: 'gore', label: 'Gore', icon: Droplet },
  { field: 'scares', label: 'Scares', icon: Ghost },
  { field: 'sex', label: 'Sex', icon: Heart },
  { field: 'language', label: 'Language', icon: MessageSquareWarning },
] as const;

interface ContentAdvisoriesProps {
  advisories: Advisories;
  /** The title's, which the age filters use. */
  minAge: Title['minAge'];
}

/** "What to expect". The notices may spoil, so they stay behind a tap. */
export function ContentAdvisories({
  advisories,
  minAge,
}: ContentAdvisoriesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { notices } = advisories;

  return (
    <View>
      <SectionHeading heading="What to expect">
        {typeof minAge === 'number' && (
          <AppText variant="caption" color="textSecondary">
            {minAge === 0 ? 'For all ages' : `For ages ${minAge} and up`}
          </AppText>
        )}
      </SectionHeading>
      <Card style={styles.card}>
        <View style={styles.meters}>
          {METERS.map(({ field, ...meter }) => (
            <ContentMeter key={field} {...meter} level={advisories[field]} />
          ))}
        </View>
        {notices.length > 0 && (
          <ScalePressable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <View style={styles.iconLine}>
              <Icon
                icon={TriangleAlert}
                size={sizes.iconSmall}
                color="textSecondary"
              />
              <AppText variant="caption" color="textSecondary">
                {formatCount(notices.length, 'notice')}
              </AppText>
            </View>
            <View style={styles.iconLine}>
              <AppText variant="label" color="accentText">
                {isExpanded ? 'Hide' : 'Show: may spoil'}
              </AppText>
              <Icon
                icon={isExpanded ? ChevronUp : ChevronDown}
                size={sizes.iconSmall}
                color="accentText"
              />
            </View>
          </ScalePressable>
        )}
        {isExpanded && (
          <AppText testID="notices" color="textBody" style={styles.notices}>
            {notices.map(capitalizeText).join('\n')}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  meters: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  toggle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notices: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
