import { useNavigation } from '@react-navigation/native';

import type { Title } from '../../types/catalogue';
import { LinkCard } from '../common/LinkCard';
import { LogoMark } from '../common/LogoMark';

/** Starts a conversation that asks for the assistant's opinion of `title`. */
export function AskOpinionCard({ title }: { title: Title }) {
  const navigation = useNavigation();
  const prompt = `Is ${title.name} (${title.year}) worth my evening?`;

  return (
    <LinkCard
      leading={<LogoMark size={30} />}
      label="Is it worth my evening?"
      caption="An honest take, no spoilers"
      onPress={() => navigation.navigate('Conversation', { prompt })}
    />
  );
}
