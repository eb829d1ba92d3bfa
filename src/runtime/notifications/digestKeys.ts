export const digestKeys = {
  all: ['digests'],
  entry: (date: string, isPremium: boolean) => ['digests', date, isPremium],
  history: (today: string) => ['digests', 'history', today],
  nextDelivery: ['digests', 'next-delivery'],
} as const;
