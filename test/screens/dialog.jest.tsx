import { act, render } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { QuestionDialog } from "@/components/ui/QuestionDialog";
import { activateLanguage } from "@/config/i18n";
import { ask } from "@/stores/overlays";

test("Back declines the question on show, also one that replaced another", async () => {
	const listen = jest.spyOn(BackHandler, "addEventListener");
	const answers = [];
	await activateLanguage("en");
	render(<QuestionDialog />);
	for (const title of ["First", "Second"]) {
		await act(
			async () =>
				void ask({ title, message: "", confirmLabel: "Yes" }).then((answer) =>
					answers.push([title, answer]),
				),
		);
	}

	await act(async () => listen.mock.lastCall[1]());

	expect(answers).toEqual([
		["First", false],
		["Second", false],
	]);
});
