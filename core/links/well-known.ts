function words(list: string): string[] {
	return list.trim().split(/\s+/);
}

const IMITATED = {
	payments: `paypal.com paypal.me paypal.de venmo.com cash.app zellepay.com stripe.com revolut.com
		wise.com klarna.com mastercard.com visa.com americanexpress.com westernunion.com alipay.com
		paytm.com phonepe.com paypay.ne.jp mercadopago.com coinbase.com binance.com metamask.io`,
	banks: `chase.com wellsfargo.com bankofamerica.com citibank.com capitalone.com barclays.co.uk
		hsbc.com lloydsbank.com natwest.com santander.com sparkasse.de commerzbank.de postbank.de
		rabobank.nl abnamro.nl caixabank.es bbva.es intesasanpaolo.com nubank.com.br bradesco.com.br
		hdfcbank.com icicibank.com`,
	parcels: `usps.com ups.com fedex.com dhl.com dhl.de dpd.com evri.com royalmail.com postnl.nl
		deutschepost.de laposte.fr colissimo.fr chronopost.fr mondialrelay.fr correos.es
		correios.com.br poste.it canadapost.ca auspost.com.au japanpost.jp indiapost.gov.in aramex.com`,
	parking: `paybyphone.com parkmobile.io ringgo.co.uk myringgo.co.uk easypark.com justpark.com
		parkopedia.com spothero.com parkwhiz.com passportparking.com flowbird.com parkster.com
		honkmobile.com telpark.com ezpass.com sunpass.com fastrak.org telepass.com chargepoint.com`,
	mail: `google.com gmail.com microsoft.com microsoftonline.com office.com outlook.com hotmail.com
		apple.com icloud.com yahoo.com protonmail.com naver.com dropbox.com docusign.com adobe.com
		github.com`,
	shops: `amazon.com amazon.de amazon.fr amazon.it amazon.es amazon.nl amazon.in amazon.ca ebay.com
		ebay.de walmart.com costco.com aliexpress.com alibaba.com taobao.com rakuten.co.jp mercari.com
		coupang.com flipkart.com tokopedia.com shopee.com trendyol.com mercadolibre.com
		mercadolivre.com.br zalando.de vinted.com shopify.com airbnb.com booking.com ticketmaster.com`,
	streaming: `netflix.com spotify.com youtube.com disneyplus.com primevideo.com playstation.com
		steampowered.com steamcommunity.com roblox.com`,
	messaging: `whatsapp.com telegram.org facebook.com instagram.com messenger.com linkedin.com
		twitter.com tiktok.com snapchat.com discord.com wechat.com kakao.com`,
	government: "gov.uk irs.gov",
};

/** The sites that false links imitate most. */
export const WELL_KNOWN_DOMAINS = Object.values(IMITATED).flatMap(words);

export const WELL_KNOWN_NAMES = new Set(
	WELL_KNOWN_DOMAINS.map((domain) => domain.split(".")[0]),
);

/** Words and established sites that happen to lie one edit from a well-known name. */
export const INNOCENT_NEIGHBOURS = new Set(
	words(`finance cooking looking hooking booming booting bookings cloud revolt strip stripes
		striped strike stride strive strife stripo tripe officer offices twister titter
		discard telegraf minted hinted tinted vented vinten costo cosco mercuri fastrack
		sparkassen outlooks correo correio ringo postal webchat
		telegra.ph shope.ee shoper.pl ubank.com.au nbank.de citicbank.com idfcbank.com
		weechat.org amazone.de`),
);

/** Services on which anyone can point a short address anywhere. */
export const SHORTENERS = new Set(
	words(`bit.ly bitly.com j.mp tinyurl.com t.co goo.gl ow.ly is.gd v.gd buff.ly rebrand.ly cutt.ly
		rb.gy t.ly tiny.cc shorturl.at short.io short.gy s.id bl.ink lnkd.in bit.do adf.ly shorte.st
		ouo.io soo.gd clck.ru vk.cc u.to t.cn dwz.cn x.gd han.gl reurl.cc kutt.it dub.sh surl.li t1p.de
		urlz.fr tiny.one qrco.de qrs.ly qr.io me-qr.com ead.me scnv.io qrfy.io qr.link flowcode.com
		qrcodes.pro q-r.to uqr.to`),
);
