import { vocabulary } from "./words";

export const JOB_WORDS = vocabulary({
	en: "ceo cto cfo coo cmo cio vp svp evp president chairman chairwoman chair founder cofounder owner proprietor partner principal director manager officer executive chief head lead leader senior junior associate assistant deputy vice engineer developer programmer designer architect consultant advisor adviser analyst specialist coordinator administrator supervisor representative agent broker realtor attorney lawyer solicitor barrister counsel counselor paralegal accountant auditor bookkeeper controller treasurer secretary banker trader professor lecturer teacher instructor tutor dean student candidate fellow intern researcher scientist physician internist pediatrician psychiatrist certified chartered surgeon dentist nurse pharmacist veterinarian practitioner chiropractor *ologist *therapist *ician *ographer *dontist optometrist nutritionist economist strategist journalist stylist artist illustrator editor writer copywriter author translator producer chef coach trainer planner recruiter buyer estimator surveyor inspector plumber carpenter mechanic operator curator librarian pastor evangelist ambassador receptionist freelance superintendent expert",
	es: "director directora gerente jefe jefa presidente presidenta fundador* propietari* socio socia ingeniero ingeniera arquitecto arquitecta abogado abogada asesor asesora consultor consultora contador contadora coordinador* responsable encargad* ejecutiv* técnico técnica diseñador* desarrollador* analista especialista representante agente profesor* médico médica enfermer* fotógrafo fotógrafa vendedor* administrador* delegad* *ólogo *óloga",
	de: "geschäftsführ* geschäftsleitung *leiter *leiterin leitung inhaber* gründer* vorstand* gesellschafter* prokurist* direktor* *berater *beraterin *ingenieur *ingenieurin *anwalt *anwältin *meister *meisterin *entwickler* *referent* *assistent* *kaufmann *kauffrau *arzt *ärztin *techniker* *mitarbeiter* *bearbeiter* *manager *managerin *betreuer* *makler* *prüfer* *therapeut* architekt architektin designerin fotograf fotografin redakteur* notar notarin",
	fr: "directeur directrice gérant gérante président présidente pdg fondateur fondatrice cofondat* responsable chef cheffe chargé chargée ingénieur ingénieure architecte avocat avocate notaire conseiller conseillère consultante associé associée attaché attachée assistante développeu* technicien* comptable graphiste photographe médecin infirmi* professeur* chercheu* rédact* coordinat* délégué* dirigeant* secrétaire commerciale",
	it: "direttore direttrice amministratore amministratrice presidente titolare fondatore fondatrice responsabile dirigente socio ingegnere architetto avvocato commercialista consulente geometra ragioniere notaio tecnico progettista sviluppat* addett* impiegat* agente medico ricercat* docente fotografo coordinatore capo",
	pt: "diretor diretora gerente presidente fundador* sócio sócia proprietári* engenheir* arquiteto arquiteta advogado advogada consultor consultora coordenador* supervisor* gestor* analista assessor assessora assistente corretor contador desenvolvedor* executivo executiva responsável chefe técnico vendedor*",
	nl: "directeur eigenaar eigenaresse oprichter *adviseur *manager *leider *medewerk* *ontwerp* *ontwikkelaar *beheerder *kundige hoofd bestuurder voorzitter advocaat notaris makelaar fotograaf vormgever verkoper inkoper huisarts tandarts docent onderzoeker vennoot",
	tr: "müdür* başkan* yönetici* direktör* kurucu* ortak ortağı sahibi mühendis mühendisi mimar avukat danışman danışmanı uzman* sorumlu* temsilci* koordinatör* şef şefi tasarımcı* geliştirici* müşavir müşaviri yardımcısı hekim* öğretmen*",
	id: "direktur manajer kepala pemilik pendiri komisaris ketua wakil pimpinan staf konsultan insinyur arsitek pengacara notaris akuntan analis desainer pengembang koordinator sekretaris teknisi dokter dosen penyelia perancang",
	ar: "مدير* المدير* رئيس* الرئيس* مهندس* مستشار* محام محامي محامية محاسب* مؤسس المؤسس شريك مسؤول* مشرف* مصمم* مطور* طبيب* أخصائي* استشاري* مندوب* منسق* نائب مساعد* أستاذ* محلل* خبير*",
	hi: "*निदेशक *प्रबंधक *प्रबन्धक अध्यक्ष उपाध्यक्ष संस्थापक अधिकारी अभियंता इंजीनियर सलाहकार मैनेजर डायरेक्टर प्रोपराइटर मालिक संचालक अधिवक्ता वकील लेखाकार सचिव संपादक प्रमुख सहायक कार्यकारी विशेषज्ञ प्रतिनिधि चिकित्सक शिक्षक प्राध्यापक वरिष्ठ",
	ja: "代表 取締役 社長 会長 専務 常務 役員 部長 次長 課長 係長 室長 所長 店長 院長 主任 主査 担当 顧問 教授 講師 研究員 弁護士 税理士 会計士 建築士 書士 医師 技師 マネージャ ディレクタ エンジニア デザイナ コンサルタント リーダー プロデューサ",
	ko: "대표 이사 사장 회장 전무 상무 부장 차장 과장 팀장 실장 원장 소장 점장 센터장 대리 주임 사원 연구원 교수 변호사 회계사 세무사 매니저 디자이너 엔지니어 개발자 컨설턴트 수석 책임 선임",
	zh: "经理 經理 总监 總監 总裁 董事 主席 主任 主管 创始人 合伙人 负责人 工程师 工程師 设计师 会计师 分析师 建筑师 律师 医师 顾问 顧問 专员 助理 秘书 教授 研究员 部长 处长 院长 厂长 首席 代表",
});

export const DEPARTMENT_WORDS = vocabulary({
	en: "sales marketing operations department dept division development relations resources support purchasing accounts",
	es: "ventas departamento comercial",
	de: "vertrieb einkauf verkauf *abteilung kundenservice außendienst",
	fr: "ventes département direction commercial",
	it: "vendite ufficio reparto",
	pt: "vendas departamento",
	nl: "verkoop afdeling",
	tr: "satış pazarlama",
	id: "pemasaran penjualan divisi",
	ja: "営業 事業部 開発部 本部 企画 総務",
	ko: "영업 사업부 본부 마케팅",
	zh: "销售 市场部 事业部",
});

export const HONORIFICS = vocabulary({
	en: "dr mr mrs ms prof jr phd ph.d md m.d dds cpa mba esq",
	es: "dra lic sra",
	de: "dipl mag",
	it: "dott avv ing",
	nl: "drs ir",
	ar: "الدكتور الدكتورة",
	hi: "डॉ श्रीमती",
});

/** Small words inside names. */
export const NAME_PARTICLES = new Set(
	"al bin binti da das de del della den der di do dos du e el la las le los te ten ter van von y zu".split(
		" ",
	),
);
