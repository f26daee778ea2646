export interface Notice {
  readonly message: string;
  readonly isError: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}
