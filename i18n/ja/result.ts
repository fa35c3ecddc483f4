import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "スキャン結果",
	qr_code: "QRコード",
	saved: "履歴に保存済み",
	favourite: "お気に入り",
	opens: "リンク先",
	full_content: "すべての内容",
	show: "表示",
	hide: "隠す",
	yes: "はい",
	no_security: "なし",
	copy_password: "パスワードをコピー",
	copy_iban: "IBANをコピー",
	deleted: "スキャンを削除しました",
	open: {
		link: "開く",
		app: "別のアプリで開く…",
		email: "メールを作成",
		call: "電話をかける",
		sms: "メッセージを作成",
		map: "地図で表示",
	},
	open_anyway: "それでも開く…",
	confirm_danger: "それでも開く",
	ask_site: "{{site}}を開きますか？",
	ask_app: "別のアプリで開きますか？",
	no_app: "この端末のアプリでは開けませんでした。",
	levels: {
		caution: "注意",
		danger: "危険",
	},
	subtypes: {
		app: "アプリのリンク",
		mecard: "連絡先カード",
		matmsg: "メール",
		sms: "SMS",
		geo: "位置情報",
		otpauth: "2段階認証キー",
		gs1: "商品データ",
		event: "カレンダーの予定",
		epc: "銀行振込",
		upi: "UPI決済",
		pix: "Pix決済",
	},
	details: {
		network: "ネットワーク",
		password: "パスワード",
		security: "セキュリティ",
		hidden: "非公開ネットワーク",
		identity: "ユーザー名",
		name: "名前",
		company: "会社",
		title: "役職",
		phone: "電話",
		fax: "FAX",
		email: "メール",
		address: "住所",
		website: "ウェブサイト",
		note: "メモ",
		to: "宛先",
		cc: "Cc",
		bcc: "Bcc（非表示の宛先）",
		subject: "件名",
		message: "メッセージ",
		number: "番号",
		extension: "内線",
		tones: "接続後にダイヤル",
		code: "商品コード",
		upc_a: "UPC-A表記",
		gtin: "商品番号（GTIN）",
		sscc: "出荷番号（SSCC）",
		batch: "ロット",
		serial: "シリアル番号",
		made: "製造日",
		packed: "包装日",
		best_before: "賞味期限",
		expires: "有効期限",
		count: "数量",
		gs1_other: "その他のGS1項目",
		place: "場所",
		coordinates: "座標",
		event: "予定",
		starts: "開始",
		ends: "終了",
		time_zone: "タイムゾーン",
		service: "サービス",
		account: "アカウント",
		secret: "秘密のキー",
		payee: "受取人",
		iban: "IBAN",
		amount: "金額",
	},
	reasons: {
		"not-https": {
			title: "暗号化されていません",
			message:
				"このリンクはhttpsを使っていません。パスワードやカード情報を入力しないでください。",
		},
		international: {
			title: "英数字以外の文字",
			message:
				"この名前は「{{subject}}」と読めます。見た目の似た文字もあるため、目的のサイトか確認してください。",
		},
		"near-name": {
			title: "「{{subject}}」に似ています",
			message:
				"有名な名前とつづりがよく似ています。1文字ずつ確認してください。",
		},
		"ip-host": {
			title: "名前ではなく数字です",
			message: "数字だけのアドレスにつながるため、運営者がわかりません。",
		},
		port: {
			title: "通常と異なる接続",
			message:
				"このリンクはポート{{subject}}を使います。一般のサイトではめったに使われない入口です。",
		},
		shortener: {
			title: "短縮リンク",
			message:
				"ここからは見えないサイトに転送されます。開いたらアドレスを確認してください。",
		},
		"carries-link": {
			title: "転送されるかもしれません",
			message: "このリンクには、{{subject}}への別のリンクが含まれています。",
		},
		"host-rewritten": {
			title: "通常と異なる表記",
			message:
				"サイト名が特殊な文字で書かれています。実際に開くサイトは大きな文字で表示しています。",
		},
		"app-scheme": {
			title: "別のアプリが開きます",
			message:
				"「{{subject}}」リンクに対応するアプリに渡されます。そのアプリが何をするか、Quadrelにはわかりません。",
		},
		"open-wifi": {
			title: "保護されていないネットワーク",
			message:
				"このネットワークで送る内容は、近くの人に見られるおそれがあります。",
		},
		"extra-recipients": {
			title: "ほかの人にも届きます",
			message: "このメールは{{subject}}にも送信されます。",
		},
		lookalike: {
			title: "なりすましの名前",
			message:
				"そっくりな別の文字を使い、信頼されているサイトに見せかけています。",
		},
		userinfo: {
			title: "{{subject}}ではありません",
			message: "@ の前の文字列で、本当のリンク先を隠しています。",
		},
		"userinfo-unnamed": {
			title: "紛らわしいアドレス",
			message: "@ の前の文字列で、本当のリンク先を隠しています。",
		},
		"known-name-as-subdomain": {
			title: "{{subject}}ではありません",
			message:
				"別のサイトの前に有名な名前が付けられています。運営者を示すのは名前の末尾だけです。",
		},
		"ip-disguised": {
			title: "偽装されたアドレス",
			message: "数字のアドレスを、人には読めない形で書いて隠しています。",
		},
		"hidden-chars": {
			title: "隠し文字",
			message:
				"見えない文字で、アドレスを別のものに見せかけることがあります。Quadrelは ‹ と › で囲んで表示します。",
		},
		backslash: {
			title: "あいまいなアドレス",
			message:
				"バックスラッシュがあるため、アプリによって別のサイトが開きます。",
		},
		"app-download": {
			title: "ソフトをインストールします",
			message:
				"ストア以外からアプリや設定プロファイルをダウンロードします。端末を乗っ取られるおそれがあります。",
		},
		"unsafe-scheme": {
			title: "Quadrelでは開きません",
			message:
				"「{{subject}}」リンクは、命令の実行、アプリのインストール、端末内のファイルへのアクセスができます。",
		},
		malformed: {
			title: "壊れたアドレス",
			message:
				"正しく書かれていないため、行き先がわかりません。Quadrelでは開きません。",
		},
		"dial-code": {
			title: "電話番号ではなく命令です",
			message:
				"* や # を含む番号は、着信を転送したり端末の設定を変えたりすることがあります。Quadrelは発信しません。",
		},
	},
};
