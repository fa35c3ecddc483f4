import { vocabulary } from "./words";

export const LEGAL_FORMS = vocabulary({
	en: "inc incorporated llc l.l.c llp pllc ltd limited plc corp corporation co. company pty pvt pte p.c",
	es: "s.l s.l.u sl s.a s.a.s c.v",
	de: "gmbh mbh ag kg ohg gbr ug e.v e.k partg",
	fr: "sarl s.a.r.l sas sasu sa eurl cie",
	it: "s.p.a s.r.l srl s.n.c snc",
	pt: "ltda lda eireli s/a",
	nl: "b.v bv n.v v.o.f vof",
	tr: "a.ş şti",
	id: "pt cv tbk",
	ar: "شركة مؤسسة مجموعة ذ.م.م ش.م.م",
	hi: "लिमिटेड प्राइवेट प्रा लि कंपनी",
	ja: "株式会社 有限会社 合同会社 法人 (株)",
	ko: "주식회사 유한회사 (주) 법인",
	zh: "公司 集团 集團",
});

export const BUSINESS_WORDS = vocabulary({
	en: "group holdings partners associates sons brothers enterprises industries international global ventures capital bank financial insurance investments realty properties estates homes consulting consultants solutions services systems technologies technology tech software networks labs lab laboratory laboratories electronics communications media studio studios agency design designs creative productions photography publishing press printing university college school academy institute foundation association society council ministry museum gallery library center centre hospital clinic dental medical health healthcare pharmacy fitness salon spa logistics transport freight shipping travel tours airlines motors auto automotive construction builders engineering architects manufacturing energy electric plumbing roofing landscaping interiors trading supply foods bakery cafe coffee restaurant catering brewing brewery hotel shop store market boutique works firm legal analytics robotics credit_union",
	es: "grupo banco universidad instituto fundación estudio agencia clínica taller servicios soluciones construcciones transportes seguros inmobiliaria asociados abogados asesores consultores consultoría editorial bodegas hermanos industrias",
	de: "*gruppe *werk *werke *technik *bau *büro *kanzlei *praxis *agentur *verlag *handel *versicherung* sparkasse universität hochschule institut stiftung bäckerei immobilien söhne",
	fr: "groupe société banque université institut cabinet agence atelier ateliers maison éditions boulangerie conseil assurances immobilier transports laboratoire* associés fils",
	it: "gruppo società banca università istituto agenzia azienda officina officine impresa costruzioni assicurazioni edizioni fratelli associati",
	pt: "grupo banco universidade construtora escritório agência comércio indústria serviços soluções tecnologia engenharia advogados associados editora padaria",
	nl: "*groep *bureau *bedrijf *kantoor *techniek *bouw advies universiteit stichting bakkerij uitgeverij",
	tr: "holding grup sanayi ticaret inşaat lojistik bankası üniversitesi ajans* teknoloji* yazılım mühendislik mimarlık danışmanlık turizm tekstil gıda",
	id: "grup universitas yayasan koperasi toko teknologi nusantara",
	ar: "بنك مصرف جامعة مكتب مركز مستشفى مصنع وكالة لل*",
	hi: "उद्योग बैंक समूह संस्थान विश्वविद्यालय प्रकाशन अस्पताल ट्रेडर्स एंटरप्राइजेज इंडस्ट्रीज टेक्नोलॉजीज सर्विसेज एजेंसी",
	ja: "銀行 大学 事務所 研究所 製作所 商事 商店 工業 産業 工房 病院 グループ",
	ko: "은행 대학교 그룹 산업 물산 상사 전자 건설 연구소 사무소 병원 테크",
	zh: "银行 大学 学院 事务所 研究院 工作室 医院 酒店 科技 贸易",
});

/** Words that mark a sentence, such as a slogan. */
export const SENTENCE_WORDS = vocabulary({
	en: "you your we our us my that is are it to with since est call visit follow",
	es: "tu tus su nuestro nuestra para con desde",
	de: "ihr ihre wir mit für seit",
	fr: "votre vos notre nous pour depuis",
	it: "tuo tua vostro nostra dal",
	pt: "seu sua você nosso nossa",
	nl: "uw jouw wij voor met sinds",
	id: "anda kami untuk",
	hi: "आपका आपकी आपके हमारा हमारी",
	ja: "を",
});
