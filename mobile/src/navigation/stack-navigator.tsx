import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { TabNavigator } from './tab-navigator';
import { useServices } from '../context/services-context';
import type { StackParamList } from '../lib/navigation/routes';
import { CameraScreen } from '../screens/camera/camera-screen';
import { VinScannerScreen } from '../screens/camera/vin-scanner-screen';
import { DefectFormScreen } from '../screens/editor/defect-form-screen';
import { DraftPhotosScreen } from '../screens/editor/draft-photos-screen';
import { EditorScreen } from '../screens/editor/editor-screen';
import { JobDetailScreen } from '../screens/jobs/job-detail-screen';
import { ReportPhotosScreen } from '../screens/report/report-photos-screen';
import { ReportScreen } from '../screens/report/report-screen';
import { UploadsScreen } from '../screens/uploads/uploads-screen';
import { AddUserScreen } from '../screens/users/add-user-screen';
import { EditUserScreen } from '../screens/users/edit-user-screen';
import { AssignScreen } from '../screens/workflow/assign-screen';
import { DecisionScreen } from '../screens/workflow/decision-screen';
import { NewRequestScreen } from '../screens/workflow/new-request-screen';
import { PaymentScreen } from '../screens/workflow/payment-screen';
import { PurchaseResultScreen } from '../screens/workflow/purchase-result-screen';
import { ScheduleScreen } from '../screens/workflow/schedule-screen';
import { useColors } from '../theme';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const { pushService } = useServices();
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    return pushService.onReceive(({ jobId }) =>
      navigationRef.dispatch(StackActions.push('JobDetail', { jobId })),
    );
  }, [isReady, navigationRef, pushService]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Uploads" component={UploadsScreen} />
        {/* Cards rather than native modals, which on iOS would cover the toasts. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="NewRequest" component={NewRequestScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} />
          <Stack.Screen name="Assign" component={AssignScreen} />
          <Stack.Screen name="Decision" component={DecisionScreen} />
          <Stack.Screen name="PurchaseResult" component={PurchaseResultScreen} />
          <Stack.Screen name="Payment" component={PaymentScreen} />
          <Stack.Screen name="DefectForm" component={DefectFormScreen} />
          <Stack.Screen name="AddUser" component={AddUserScreen} />
          <Stack.Screen name="EditUser" component={EditUserScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="VinScanner" component={VinScannerScreen} />
          <Stack.Screen name="DraftPhotos" component={DraftPhotosScreen} />
          <Stack.Screen name="ReportPhotos" component={ReportPhotosScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
