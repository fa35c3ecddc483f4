import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request: "Sunucu bunu kabul etmedi. Kontrol edip tekrar deneyin.",
	code_invalid: "Kod yanlış veya süresi dolmuş.",
	sign_in_failed: "Giriş yapılamadı. Lütfen tekrar deneyin.",
	method_unavailable: "Bu giriş yöntemi şu anda kullanılamıyor.",
	proof_invalid: "Mağaza makbuzu doğrulanamadı.",
	unauthorized: "Lütfen yeniden giriş yapın.",
	account_deleted: "Bu hesap silinmiş.",
	subscription_required: "Bunun için etkin bir abonelik gerekir.",
	not_found: "Sunucu bu özelliği sunmuyor.",
	too_large: "Gönderilemeyecek kadar büyük.",
	not_an_image: "Bu dosya okunabilir bir resim değil.",
	rate_limited: "Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.",
	internal: "Sunucuda bir sorun oluştu. Lütfen tekrar deneyin.",
	ai_failed: "Sunucu bir yanıt oluşturamadı.",
	mail_failed: "E-posta gönderilemedi. Adresi kontrol edip tekrar deneyin.",
	busy: "Sunucu meşgul. Birazdan tekrar deneyin.",
	store_unavailable: "Mağazaya şu anda ulaşılamıyor.",
	unavailable: "Sunucu kullanılamıyor. Birazdan tekrar deneyin.",
	unreachable: "Sunucuya ulaşılamıyor. Bağlantınızı kontrol edin.",
	timeout: "İşlem çok uzun sürdü. Lütfen tekrar deneyin.",
	invalid_reply:
		"Sunucunun yanıtı anlaşılamadı. Bu Wi-Fi ağının giriş sayfası varsa önce orada giriş yapın.",
	storage_full: "Telefonun depolama alanı dolu. Yer açıp tekrar deneyin.",
	archive_too_large:
		"Kitaplığınız 3,8 GB’ı aşıyor ve tek bir zip’e sığmıyor. En büyük belgelerinizi paylaşıp silin, sonra tekrar deneyin.",
	document_full:
		"Bir belge en fazla 50 sayfa alır. Bunu kaydedip yenisine başlayın.",
	library_closed: "Bu hesap artık bu telefonda açık değil.",
	purchase_failed: "Satın alma tamamlanamadı.",
	nothing_to_restore: "Etkin abonelik bulunamadı.",
	unknown: "İşlem başarısız oldu. Lütfen tekrar deneyin.",
};
