import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import AppWindow from "lucide-react-native/icons/app-window";
import Banknote from "lucide-react-native/icons/banknote";
import Calendar from "lucide-react-native/icons/calendar";
import KeyRound from "lucide-react-native/icons/key-round";
import LockOpen from "lucide-react-native/icons/lock-open";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquare from "lucide-react-native/icons/message-square";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { KIND_ICONS } from "@/constants/icons";
import type { Symbology } from "@/core/content/symbology";
import type { Content } from "@/core/content/types";
import { levelOf, type Reason } from "@/core/links/reasons";

const SYMBOLOGY_NAMES = {
	ean13: "EAN-13",
	ean8: "EAN-8",
	upc_a: "UPC-A",
	upc_e: "UPC-E",
	code128: "Code 128",
	code39: "Code 39",
	code93: "Code 93",
	codabar: "Codabar",
	itf: "ITF",
	datamatrix: "Data Matrix",
	aztec: "Aztec",
	pdf417: "PDF417",
};

const SUBTYPE_ICONS = {
	app: AppWindow,
	mecard: KIND_ICONS.vcard,
	matmsg: KIND_ICONS.email,
	sms: MessageSquare,
	geo: MapPin,
	otpauth: KeyRound,
	gs1: KIND_ICONS.product,
	event: Calendar,
	epc: Banknote,
	upi: Banknote,
	pix: Banknote,
};

export function symbologyName(symbology: Symbology, t: TFunction): string {
	return symbology === "qr" ? t("result.qr_code") : SYMBOLOGY_NAMES[symbology];
}

export function contentLabel(
	{ kind, fields }: Content,
	t: TFunction,
): { name: string; icon: LucideIcon } {
	return kind === "text" && fields.subtype
		? {
				name: t(`result.subtypes.${fields.subtype}`),
				icon: SUBTYPE_ICONS[fields.subtype],
			}
		: { name: t(`common.kinds.${kind}`), icon: KIND_ICONS[kind] };
}

export function reasonLook(reason: Reason): {
	tone: "caution" | "danger";
	icon: LucideIcon;
} {
	if (levelOf([reason]) === "danger")
		return { tone: "danger", icon: ShieldAlert };
	const isUnencrypted = reason === "not-https" || reason === "open-wifi";
	return { tone: "caution", icon: isUnencrypted ? LockOpen : TriangleAlert };
}
