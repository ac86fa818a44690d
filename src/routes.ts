import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Library: undefined;
  /** Without `bookId` the screen creates a new book. */
  TitleEdit: { bookId?: string };
  BodyEdit: { bookId: string };
  Recording: { bookId: string };
  Preview: { bookId: string };
};

export type ScreenProps<RouteName extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  RouteName
>;
