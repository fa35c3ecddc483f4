export interface NameParts {
	prefix: string;
	given: string;
	middle: string;
	family: string;
	suffix: string;
}

const wordSet = (words: string): Set<string> => new Set(words.split(" "));

const PREFIXES = wordSet(
	"mr mrs ms miss mx dr dra drs prof profa sir dame rev hon herr frau dipl-ing dipl-kfm dipl-inf dhr mevr dr-ing ing ir mag med mme mlle sr sra srta lic dott dottssa avv av sig eng shri smt hj د م أ الدكتور الدكتورة المهندس المهندسة الأستاذ الأستاذة डॉ श्री श्रीमती",
);
/** Without their full stop, some of these are given names. */
const DOTTED_PREFIXES = wordSet(
	"rer nat pol jur phil hc dent habil arch arq geom rag doç op uzm",
);
const SUFFIXES = wordSet(
	"jr sr jnr snr ii iii iv phd md mba msc bsc esq cpa cfa dds llm pmp",
);
const PARTICLES = wordSet(
	"von vom zu zur van der den de het 't ’t ten ter te op in la le les du des del della dei degli di da das do dos los las al el bin binti bint ibn بن بنت ابن آل أبو ابو",
);
/** The first half of an Arabic compound name, and second halves. */
const JOINS_NEXT = wordSet("عبد abd abdul abdel");
const JOINS_PREVIOUS = wordSet("الدين الله");
const TWO_CHARACTER_FAMILIES = wordSet(
	"欧阳 歐陽 司马 司馬 上官 诸葛 諸葛 司徒 东方 皇甫 慕容 夏侯 令狐 公孙 尉迟 남궁 황보 제갈 선우 독고 사공 서문 佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 山口 松本 井上 木村 斎藤 清水 山崎 池田 橋本 阿部 石川 山下 中島 石井 小川 前田 岡田 藤田 後藤 近藤 村上 遠藤 青木 坂本",
);
const THREE_CHARACTER_FAMILIES = wordSet(
	"佐々木 長谷川 五十嵐 久保田 大久保 小笠原 佐久間 小野寺",
);

const CJK_NAME =
	/^[\u3005\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\u{20000}-\u{323af}]+$/u;
const KANA_ONLY = /^[\u3041-\u30fc]+$/;
/** As the last word but one, these are the first of two Spanish family names. */
const SPANISH_FAMILY =
	/^(?:.{3,}ez|garc[ií]a|d[ií]az|ruiz|muñoz|ortiz|moreno|romero|torres|navarro|ramos|flores|morales|castillo|vargas|rojas)$/i;
const NO_PARTS: NameParts = {
	prefix: "",
	given: "",
	middle: "",
	family: "",
	suffix: "",
};

function isIn(set: Set<string>, word: string): boolean {
	return set.has(word.toLowerCase().replaceAll(".", ""));
}

function isPrefix(word: string): boolean {
	return (
		isIn(PREFIXES, word) || (word.endsWith(".") && isIn(DOTTED_PREFIXES, word))
	);
}

function wordsOf(text: string): string[] {
	return text.split(/\s+/).filter(Boolean);
}

function splitFamilyFirst(words: string[]): Partial<NameParts> {
	if (words.length > 1)
		return { family: words[0], given: words.slice(1).join(" ") };
	if (KANA_ONLY.test(words[0])) return { given: words[0] };
	const characters = [...words[0]];
	const start = (length: number): string =>
		characters.slice(0, length).join("");
	let length = characters.length <= 3 ? 1 : 2;
	if (characters.length > 2 && TWO_CHARACTER_FAMILIES.has(start(2))) length = 2;
	if (THREE_CHARACTER_FAMILIES.has(start(3))) length = 3;
	return { family: start(length), given: characters.slice(length).join("") };
}

function joinCompounds(words: string[]): string[] {
	const joined: string[] = [];
	words.forEach((word, index) => {
		const continues =
			index > 0 &&
			(isIn(JOINS_NEXT, words[index - 1]) || isIn(JOINS_PREVIOUS, word));
		joined.push(continues ? `${joined.pop()} ${word}` : word);
	});
	return joined;
}

function hasSmallLetters(text: string): boolean {
	return text !== text.toUpperCase();
}

/** Initials do not count. */
function isInCapitals(word: string): boolean {
	return /^[A-ZÀ-Þ'’-]{4,}$/.test(word);
}

function splitGivenFirst(words: string[]): Partial<NameParts> {
	if (words.length < 2) return { given: words.join("") };
	// French and Japanese cards mark a leading family name by its capitals.
	if (isInCapitals(words[0]) && hasSmallLetters(words[1]) && words.length === 2)
		return { family: words[0], given: words[1] };
	const firstParticle = words.findIndex(
		(word, index) => index > 0 && isIn(PARTICLES, word),
	);
	const lastNames =
		words.length > 2 && SPANISH_FAMILY.test(words[words.length - 2]) ? 2 : 1;
	const familyStart =
		firstParticle === -1 ? words.length - lastNames : firstParticle;
	return {
		given: words[0],
		middle: words.slice(1, familyStart).join(" "),
		family: words.slice(familyStart).join(" "),
	};
}

/** After a comma stands either a degree ("S.T.", "MBA") or the given name ("Thorne, Walter"). */
function isDegree(word: string, beforeComma: string): boolean {
	if (isIn(SUFFIXES, word)) return true;
	if (isPrefix(word)) return false;
	if (/\..|.{2}\./.test(word)) return true;
	if (hasSmallLetters(beforeComma) || CJK_NAME.test(beforeComma))
		return /^[A-Z](?:[A-Z]|[a-z]+[A-Z]$)/.test(word);
	const [first, second] = wordsOf(beforeComma);
	return (
		second !== undefined && !isIn(PARTICLES, first) && /^[A-Z]{2,4}$/.test(word)
	);
}

/** Splits a full name for an address book. Every word ends up in exactly one part. */
export function splitName(fullName: string): NameParts {
	const [beforeComma = "", ...afterCommas] = fullName
		.split(",")
		.map((part) => part.trim())
		.filter(Boolean);
	const isInverted =
		afterCommas.length > 0 &&
		!isDegree(wordsOf(afterCommas[0])[0], beforeComma);
	const words = wordsOf(isInverted ? afterCommas[0] : beforeComma);
	const suffixes = afterCommas.slice(isInverted ? 1 : 0);

	let first = 0;
	let end = words.length;
	while (first < end - 1 && isPrefix(words[first])) first++;
	while (end - 1 > first && isIn(SUFFIXES, words[end - 1]))
		suffixes.unshift(words[--end]);
	const core = words.slice(first, end);
	const titles = {
		...NO_PARTS,
		prefix: words.slice(0, first).join(" "),
		suffix: suffixes.join(", "),
	};

	if (isInverted)
		return {
			...titles,
			family: beforeComma,
			given: core[0],
			middle: core.slice(1).join(" "),
		};
	if (CJK_NAME.test(core.join("")))
		return { ...titles, ...splitFamilyFirst(core) };
	if (first > 0 && core.length === 1) return { ...titles, family: core[0] };
	return { ...titles, ...splitGivenFirst(joinCompounds(core)) };
}
