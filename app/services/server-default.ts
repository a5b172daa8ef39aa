export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_API_URL ?? "";
export const CAN_CHOOSE_SERVER: boolean = true;
