import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { SheetRoute } from '../components/SheetRoute';
import { AccountPostsScreen } from '../screens/AccountPostsScreen';
import { AddPostsToGroupScreen } from '../screens/AddPostsToGroupScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { GroupPostsScreen } from '../screens/GroupPostsScreen';
import { PostDetailScreen } from '../screens/PostDetailScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { AdConsentSheet } from '../screens/sheets/AdConsentSheet';
import { AddPostSheet } from '../screens/sheets/AddPostSheet';
import { CleanUpSheet } from '../screens/sheets/CleanUpSheet';
import { CreateGroupSheet } from '../screens/sheets/CreateGroupSheet';
import { DeleteGroupSheet } from '../screens/sheets/DeleteGroupSheet';
import { DeletePostSheet } from '../screens/sheets/DeletePostSheet';
import { GroupActionsSheet } from '../screens/sheets/GroupActionsSheet';
import { GroupPickerSheet } from '../screens/sheets/GroupPickerSheet';
import { PasteFullTextSheet } from '../screens/sheets/PasteFullTextSheet';
import { PostActionsSheet } from '../screens/sheets/PostActionsSheet';
import { RenameGroupSheet } from '../screens/sheets/RenameGroupSheet';
import { RetryFullCopySheet } from '../screens/sheets/RetryFullCopySheet';
import { RetryVideoSheet } from '../screens/sheets/RetryVideoSheet';
import { SizePickerSheet } from '../screens/sheets/SizePickerSheet';
import { TextSizeSheet } from '../screens/sheets/TextSizeSheet';
import { StorageScreen } from '../screens/StorageScreen';
import { UpgradeScreen } from '../screens/UpgradeScreen';
import { useAppearance } from '../theme/appearance';
import { ANIMATION_DURATION_MS } from '../theme/tokens';

const Stack = createNativeStackNavigator<StackRoutes>();

const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: ANIMATION_DURATION_MS,
};

/** Upgrade opens over a sheet, and iOS can only present a modal over another modal. */
const UPGRADE_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

function renderSheetRoute({ children }: { children: ReactElement }) {
  return <SheetRoute>{children}</SheetRoute>;
}

export function RootNavigator() {
  const { colors, isDark } = useAppearance();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PostDetail" component={PostDetailScreen} />
        <Stack.Screen name="AccountPosts" component={AccountPostsScreen} />
        <Stack.Screen name="GroupPosts" component={GroupPostsScreen} />
        <Stack.Screen name="AddPostsToGroup" component={AddPostsToGroupScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />

        <Stack.Screen name="Gallery" component={GalleryScreen} options={OVERLAY_OPTIONS} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} options={UPGRADE_OPTIONS} />
        <Stack.Group screenOptions={OVERLAY_OPTIONS} screenLayout={renderSheetRoute}>
          <Stack.Screen name="AddPost" component={AddPostSheet} />
          <Stack.Screen name="RetryVideo" component={RetryVideoSheet} />
          <Stack.Screen name="RetryFullCopy" component={RetryFullCopySheet} />
          <Stack.Screen name="PasteFullText" component={PasteFullTextSheet} />
          <Stack.Screen name="PostActions" component={PostActionsSheet} />
          <Stack.Screen name="DeletePost" component={DeletePostSheet} />
          <Stack.Screen name="CleanUp" component={CleanUpSheet} />
          <Stack.Screen name="CreateGroup" component={CreateGroupSheet} />
          <Stack.Screen name="RenameGroup" component={RenameGroupSheet} />
          <Stack.Screen name="GroupActions" component={GroupActionsSheet} />
          <Stack.Screen name="DeleteGroup" component={DeleteGroupSheet} />
          <Stack.Screen name="GroupPicker" component={GroupPickerSheet} />
          <Stack.Screen name="SizePicker" component={SizePickerSheet} />
          <Stack.Screen name="TextSize" component={TextSizeSheet} />
          <Stack.Screen name="AdConsent" component={AdConsentSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
