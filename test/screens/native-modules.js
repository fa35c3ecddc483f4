jest.mock("@/config/key-value", () => require("../support/key-value"));
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-camera", () => ({
	...jest.requireActual("expo-camera"),
	useCameraPermissions: () => [{ granted: true }],
}));
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
// The decoder's web view would ask Metro for its page.
jest.mock("@/services/decoder/page/DecoderPage", () => ({
	default: () => null,
}));
