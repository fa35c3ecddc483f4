import { vocabulary } from "./words";

export const FAX_LABELS = vocabulary({
	en: "f fx fax facsimile efax",
	de: "telefax",
	fr: "télécopie télécopieur téléc",
	tr: "faks belgegeçer",
	id: "faks faksimili",
	ar: "فاكس الفاكس",
	hi: "फैक्स फ़ैक्स फेक्स",
	ja: "ファックス ファクス",
	ko: "팩스",
	zh: "传真 傳真",
});

export const PHONE_LABELS = vocabulary({
	en: "t m p c o d h w ph tel phone telephone mob mobile cell cellular office direct main home work toll free call whatsapp hotline contact",
	es: "teléfono telf tfno tlf móvil celular cel oficina",
	de: "telefon fon mobil handy durchwahl",
	fr: "portable port fixe",
	it: "telefono cellulare",
	pt: "telefone fone telemóvel celular cel",
	nl: "telefoon mobiel gsm",
	tr: "telefon cep gsm",
	id: "telp telepon hp ponsel",
	ar: "هاتف الهاتف تلفون جوال الجوال موبايل محمول متحرك",
	hi: "फोन फ़ोन दूरभाष मोबाइल मो",
	ja: "電話 携帯 直通",
	ko: "전화 휴대폰 휴대 핸드폰 직통",
	zh: "电话 手机 手機 座机 热线",
});

/** What comes before a long number that is not a phone. */
export const NUMBER_LABELS = vocabulary({
	en: "vat tax ein abn acn gst gstin iban bic account reg registration lic license licence nmls dre bre npi id isbn box zip pin",
	es: "cif nif rfc cuit ruc nit apartado",
	de: "ust* steuer* hrb blz konto postfach",
	fr: "siret siren tva rcs bp",
	it: "iva c.f rea",
	pt: "cnpj cpf oab creci crm",
	nl: "kvk btw postbus",
	tr: "vergi mersis sicil",
	id: "npwp nip",
	ar: "ص.ب س.ت",
	ja: "登録",
	ko: "등록번호 계좌",
	zh: "邮编 税号 账号 統一編號 统一编号 qq",
});

export const OTHER_LABELS = vocabulary({
	en: "e mail email web website url address addr add a",
	es: "correo dirección",
	de: "adresse anschrift internet",
	fr: "courriel site",
	it: "indirizzo sede",
	pt: "endereço",
	nl: "adres",
	tr: "posta",
	id: "surel alamat",
	ar: "البريد الإلكتروني بريد العنوان",
	hi: "ईमेल पता",
	ja: "メール 住所",
	ko: "이메일 주소",
	zh: "电子 邮箱 邮件 网址 地址",
});

export const SOCIAL_NETWORKS = vocabulary({
	en: "skype twitter instagram facebook linkedin wechat telegram",
	zh: "微信",
});

export const STREET_WORDS = vocabulary({
	en: "street st road rd avenue ave boulevard blvd lane ln drive dr way court ct place pl square sq terrace crescent circle close parkway pkwy highway hwy route trail plaza broadway suite ste floor fl level unit room building bldg tower hall block sector plot nagar marg box",
	es: "calle avenida avda paseo carrera carretera camino ronda polígono colonia piso planta edificio apartado",
	de: "*straße *strasse *strabe *str *weg *platz *allee *gasse *damm *ufer *ring postfach",
	fr: "rue av bd allée chemin impasse quai cours cedex bâtiment étage bp",
	it: "via viale piazza piazzale corso largo vicolo strada",
	pt: "rua avenida travessa alameda praça rodovia estrada andar sala bairro",
	nl: "*straat *laan *weg *gracht *plein *kade *singel *dijk postbus",
	tr: "sok sokak sokağı sk cad caddesi cd mah mahallesi bulvarı kat daire",
	id: "jl jln jalan gedung lantai kav blok ruko",
	ar: "شارع طريق برج مبنى بناية عمارة الطابق حي ميدان ص.ب",
	hi: "मार्ग रोड नगर गली सेक्टर भवन मंजिल कॉलोनी चौक बाजार विहार",
	ja: "丁目 番地 ビル",
	ko: "빌딩 타워 특별시 광역시",
	zh: "大厦 大道 广场 园区",
});

export const COUNTRIES = vocabulary({
	en: "usa u.s.a united_states uk united_kingdom canada australia india singapore ireland new_zealand south_africa uae germany france italy spain netherlands switzerland japan korea china",
	es: "españa méxico argentina colombia chile",
	de: "deutschland österreich schweiz",
	fr: "belgique suisse",
	it: "italia",
	pt: "brasil portugal",
	nl: "nederland belgië",
	tr: "türkiye",
	id: "indonesia",
});
