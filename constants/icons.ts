import type { LucideIcon } from "lucide-react-native";
import Barcode from "lucide-react-native/icons/barcode";
import Contact from "lucide-react-native/icons/contact";
import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import Type from "lucide-react-native/icons/type";
import Wifi from "lucide-react-native/icons/wifi";
import type { ItemKind, ScanKind } from "@/contract/items";

export const ITEM_ICONS: Record<ItemKind, LucideIcon> = {
	scan: ScanLine,
	contact: Contact,
	document: FileText,
	code: QrCode,
};

export const KIND_ICONS: Record<ScanKind, LucideIcon> = {
	url: Link,
	text: Type,
	wifi: Wifi,
	vcard: Contact,
	email: Mail,
	phone: Phone,
	product: Barcode,
};
