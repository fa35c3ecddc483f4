import {
	DarkTheme,
	NavigationContainer,
	type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PortalHost } from "@rn-primitives/portal";
import type { ReactNode } from "react";
import { CardQueue } from "@/components/cards/CardQueue";
import { CollectionPicker } from "@/components/collections/CollectionPicker";
import { ResultSheet } from "@/components/result/ResultSheet";
import { QuestionDialog } from "@/components/ui/QuestionDialog";
import { SHEET_HOST } from "@/components/ui/Sheet";
import { Toast } from "@/components/ui/Toast";
import type { StackRoutes } from "@/config/routes";
import { colors } from "@/constants/theme";
import { useEntitlementCheck } from "@/hooks/useEntitlementCheck";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { LibraryContext } from "@/hooks/useLibrary";
import { useDevice } from "@/stores/device";
import { useSession } from "@/stores/session";
import { CodeScreen } from "./code";
import { CodeEditScreen, NewCodeScreen } from "./code-edit";
import { CollectionScreen } from "./collection";
import { CollectionItemsScreen } from "./collection-items";
import { ContactScreen } from "./contact";
import { ContactEditScreen, NewContactScreen } from "./contact-edit";
import { CornersScreen } from "./corners";
import { DeleteAccountScreen } from "./delete-account";
import { DocumentScreen } from "./document";
import { EmailCodeScreen } from "./email-code";
import { EmailSignInScreen } from "./email-sign-in";
import { HomeTabs } from "./home-tabs";
import { LanguageScreen } from "./language";
import { LeftBehindScreen } from "./left-behind";
import { PagesScreen } from "./pages";
import { PaywallScreen } from "./paywall";
import { SettingsScreen } from "./settings";
import { SignInScreen } from "./sign-in";

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME: Theme = {
	...DarkTheme,
	colors: {
		...DarkTheme.colors,
		background: colors.page,
		card: colors.card,
		border: colors.card,
		primary: colors.link,
	},
};

/** Holds only the screens that this session may see, so that neither Back nor a link reaches another. */
export function RootNavigator(): ReactNode {
	const session = useSession();
	const hasLanguage = useDevice((device) => device.language !== null);
	const direction = useIsRightToLeft() ? "rtl" : "ltr";
	useEntitlementCheck();

	const library = "library" in session ? session.library : null;
	const isSignedOut = session.status === "signed_out";
	const isSignedIn = session.status === "signed_in";
	const isEntitled = isSignedIn && session.entitled;

	return (
		<LibraryContext
			key={`${session.status} ${library?.accountId}`}
			value={library}
		>
			<NavigationContainer
				theme={THEME}
				direction={direction}
				documentTitle={{ enabled: false }}
			>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					{isSignedOut && !hasLanguage && (
						<Stack.Screen name="first_language" component={LanguageScreen} />
					)}
					{isSignedOut && hasLanguage && (
						<>
							<Stack.Screen name="sign_in" component={SignInScreen} />
							<Stack.Screen
								name="email_sign_in"
								component={EmailSignInScreen}
							/>
							<Stack.Screen name="email_code" component={EmailCodeScreen} />
							<Stack.Screen name="language" component={LanguageScreen} />
						</>
					)}
					{isSignedIn && !isEntitled && (
						<Stack.Screen name="paywall" component={PaywallScreen} />
					)}
					{isEntitled && (
						<>
							<Stack.Screen name="home" component={HomeTabs} />
							<Stack.Screen name="code" component={CodeScreen} />
							<Stack.Screen name="code_edit" component={CodeEditScreen} />
							<Stack.Screen name="new_code" component={NewCodeScreen} />
							<Stack.Screen name="contact" component={ContactScreen} />
							<Stack.Screen name="contact_edit" component={ContactEditScreen} />
							<Stack.Screen name="card_review" component={ContactEditScreen} />
							<Stack.Screen name="new_contact" component={NewContactScreen} />
							<Stack.Screen name="collection" component={CollectionScreen} />
							<Stack.Screen
								name="collection_items"
								component={CollectionItemsScreen}
							/>
							<Stack.Screen name="pages" component={PagesScreen} />
							{/* A swipe back would compete with dragging a corner. */}
							<Stack.Screen
								name="corners"
								component={CornersScreen}
								options={{ gestureEnabled: false }}
							/>
							<Stack.Screen name="document" component={DocumentScreen} />
							<Stack.Screen name="settings" component={SettingsScreen} />
							<Stack.Screen name="language" component={LanguageScreen} />
						</>
					)}
					{isSignedIn && (
						<Stack.Screen
							name="delete_account"
							navigationKey={String(isEntitled)}
							component={DeleteAccountScreen}
						/>
					)}
					{session.status === "left_behind" && (
						<Stack.Screen name="left_behind" component={LeftBehindScreen} />
					)}
				</Stack.Navigator>
				{isEntitled && <CardQueue />}
				{isEntitled && <ResultSheet />}
				{isEntitled && <CollectionPicker />}
				<PortalHost name={SHEET_HOST} />
				<Toast />
				<QuestionDialog />
			</NavigationContainer>
		</LibraryContext>
	);
}
