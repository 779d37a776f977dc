import {createStackNavigator} from '@react-navigation/stack';
import {LESSONS, WEEKS} from '@sotto/content/program';
import type {Enrollment} from '@sotto/domain/practice';
import {addDays, getLocalDate} from '@sotto/domain/time';

import {PracticeSync} from '../../../src/components/features/practice/PracticeSync';
import type {StackParamList} from '../../../src/navigation/routes';
import {Reflection} from '../../../src/screens/journal/Reflection';
import {AffirmPractice} from '../../../src/screens/program/AffirmPractice';
import {ProgramDay} from '../../../src/screens/program/ProgramDay';
import {practiceSlice} from '../../../src/store/practice/practiceSlice';
import {TEST_NOW_MS} from './createTestServices';

const Stack = createStackNavigator<StackParamList>();

/** The store action for a program whose day `dayNumber` falls on the test clock's date. */
export function createEnrollAction(
  dayNumber: number,
  changes?: Partial<Enrollment>,
) {
  return practiceSlice.actions.setEnrollment({
    enrollmentId: 'enrollment',
    focus: 'Say what I think at work.',
    themeId: 'social',
    startDate: addDays(getLocalDate(TEST_NOW_MS, 'UTC'), 1 - dayNumber),
    completedDays: [],
    tasks: LESSONS.map(({taskType}) => ({
      affirmations: ['I take my time.', 'My voice belongs here.'],
      prompt: taskType === 'reflect' ? 'Where did you speak up?' : null,
    })),
    weeklyActions: WEEKS.map(() => 'Ask one question.'),
    sessionIds: {},
    ...changes,
  });
}

interface PracticeStackProps {
  routeName: 'ProgramDay' | 'AffirmPractice' | 'Reflection';
  params?: {dayNumber: number};
}

/** The screens of one day's practice, with the background work that completes it. */
export function PracticeStack({routeName, params}: PracticeStackProps) {
  return (
    <>
      <Stack.Navigator
        initialRouteName={routeName}
        screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen
          name="ProgramDay"
          component={ProgramDay}
          initialParams={params}
        />
        <Stack.Screen
          name="AffirmPractice"
          component={AffirmPractice}
          initialParams={params}
        />
        <Stack.Screen
          name="Reflection"
          component={Reflection}
          initialParams={params}
        />
        <Stack.Screen name="Player">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <PracticeSync />
    </>
  );
}
