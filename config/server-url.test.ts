import { expect, test } from "vitest";
import { requireHttpsUrl } from "./server-url";

test("an https address is taken without its last slash", () =>
	expect(requireHttpsUrl(" https://api.example.com/v1/ ")).toBe(
		"https://api.example.com/v1",
	));

test.each([
	undefined,
	"",
	"http://api.example.com",
	"api.example.com",
	"https://",
])("%j is refused", (url) =>
	expect(() => requireHttpsUrl(url)).toThrow("QUADREL_SERVER_URL"),
);
