export interface PhoneModel {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  cornerRadius: number;
}

const SMALL_PHONE: PhoneModel = {
  width: 320,
  height: 568,
  topInset: 20,
  bottomInset: 0,
  cornerRadius: 0,
};
export const MEDIUM_PHONE: PhoneModel = {
  width: 390,
  height: 844,
  topInset: 50,
  bottomInset: 34,
  cornerRadius: 44,
};
const LARGE_PHONE: PhoneModel = {
  width: 430,
  height: 932,
  topInset: 59,
  bottomInset: 34,
  cornerRadius: 52,
};

/** In ascending order of width. */
export const PHONE_MODELS = [SMALL_PHONE, MEDIUM_PHONE, LARGE_PHONE];

/** Returns the widest model that fits in `windowWidth`, or else the smallest. */
export function findPhoneModel(windowWidth: number): PhoneModel {
  return (
    PHONE_MODELS.findLast(model => model.width <= windowWidth) ?? SMALL_PHONE
  );
}

export function formatPhoneSize({ width, height }: PhoneModel): string {
  return `${width}x${height}`;
}
