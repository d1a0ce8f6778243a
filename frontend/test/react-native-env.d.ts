declare module '@react-native/jest-preset/jest/react-native-env' {
  export { default } from 'jest-environment-node';
}
