import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The editor's own stack. Its screens share one form. */
export type EditorSteps = {
  Form: undefined;
  Apps: { field: 'app' | 'linkApp' | 'intentApp' };
  Activities: { field: 'app' | 'intentApp'; packageName: string };
  Tasks: undefined;
  Templates: undefined;
  AppShortcuts: undefined;
};

export type StepProps<Name extends keyof EditorSteps> = NativeStackScreenProps<
  EditorSteps,
  Name
>;

export function useStepNavigation(): NativeStackNavigationProp<EditorSteps> {
  return useNavigation<NativeStackNavigationProp<EditorSteps>>();
}
