import { expect, test } from "vitest";
import { emailCodeSchema, signInEmailSchema } from "./auth";

test.each([
	"amara@northgate.example",
	" Amara@Northgate.EXAMPLE\n",
	"\u200famara＠northgate.example",
])("the typed address %j is cleaned", (typed) =>
	expect(signInEmailSchema.parse(typed)).toBe("amara@northgate.example"),
);

test.each([
	"012789",
	"012 789",
	"012-789",
	"٠١٢٧٨٩",
	"۰۱۲۷۸۹",
	"०१२७८९",
	"０１２７８９",
])("the typed code %s is cleaned", (typed) =>
	expect(emailCodeSchema.parse(typed)).toBe("012789"),
);

test.each(["", "12345", "1234567", "12345a"])(
	"the code %j is refused",
	(typed) => expect(emailCodeSchema.safeParse(typed).success).toBe(false),
);
