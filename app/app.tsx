import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardDismissArea } from "@/components/ui/KeyboardDismissArea";
import { watchNetwork } from "@/config/network";
import { queryClient } from "@/config/query-client";
import { launch } from "@/flows/launch";
import { ServicesContext, useServices } from "@/hooks/useServices";
import { DecoderHost } from "@/services/decoder/DecoderHost";
import type { Services } from "@/services/services";
import { CrashScreen } from "./crash";
import { RootNavigator } from "./root-navigator";

void SplashScreen.preventAutoHideAsync();
watchNetwork();

function LaunchedApp(): ReactNode {
	const services = useServices();
	const { showBoundary } = useErrorBoundary();
	const [isLaunched, setIsLaunched] = useState(false);
	useEffect(() => {
		Promise.all([
			launch(services),
			loadFonts({ Inter_400Regular, Inter_700Bold }),
		])
			.then(() => setIsLaunched(true), showBoundary)
			.finally(SplashScreen.hide);
	}, [services, showBoundary]);
	return isLaunched && <RootNavigator />;
}

export function App({ services }: { services: Services }): ReactNode {
	return (
		<ServicesContext value={services}>
			<QueryClientProvider client={queryClient}>
				<GestureHandlerRootView>
					<SafeAreaProvider>
						<KeyboardProvider>
							<KeyboardDismissArea>
								<StatusBar style="light" />
								<ErrorBoundary FallbackComponent={CrashScreen}>
									<LaunchedApp />
									<DecoderHost />
								</ErrorBoundary>
							</KeyboardDismissArea>
						</KeyboardProvider>
					</SafeAreaProvider>
				</GestureHandlerRootView>
			</QueryClientProvider>
		</ServicesContext>
	);
}
