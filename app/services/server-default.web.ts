// A released web app is served by its server. Only Expo's development server stands apart.
export const DEFAULT_SERVER: string =
  (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;
export const CAN_CHOOSE_SERVER: boolean = false;
