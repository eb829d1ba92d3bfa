import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** A link only navigates: none starts a conversation or changes data. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['nightreel://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Browse: 'browse',
          Ask: 'ask',
          Library: 'library',
          Settings: 'settings',
        },
      },
      TitleDetail: 'titles/:titleId',
      Person: 'people/:name',
      Tonight: 'tonight',
      MovieNight: 'movie-night',
      Digest: 'digest/:date?',
    },
  },
};
