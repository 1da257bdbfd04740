import { createNavigationContainerRef } from '@react-navigation/native';

/** Lets a feature open a screen by its name, without importing the navigators. */
export const navigationRef = createNavigationContainerRef();
