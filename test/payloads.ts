import fc from "fast-check";

const STARTS = `https:// HTTP:// WIFI: BEGIN:VCARD\n BEGIN:VEVENT\n mailto: tel: MECARD: MATMSG: sms: SMSTO: geo: otpauth://totp/ upi://pay? BCD\n002\n1\nSCT\n 000201 ]C1 \u001d app:// javascript:`;
const PIECES = `; : , . / \\ ? # & = @ % %25 %C3 %A9 =C3 =A9 =\n \n \r\n " * - 0 01 17 48.1 0x7f a example com paypal paypa1 gooogle bit.ly .apk xn-- ü а 東 م \u200b \u202e \ud83d 😀 S: P: T: N: FN: TEL: DTSTART: FN;CHARSET=SHIFT_JIS;QUOTED-PRINTABLE:=8C=A9 secret= cc= https:// __proto__ constructor`;

/** Texts that start like a known form and go on with the characters that parsers trip over. */
export const payloads = fc
	.tuple(
		fc.constantFrom("", "https://", "https://www.", ...STARTS.split(" ")),
		fc.array(fc.constantFrom(" ", ...PIECES.split(" ")), { maxLength: 14 }),
	)
	.map(([start, pieces]) => start + pieces.join(""));
