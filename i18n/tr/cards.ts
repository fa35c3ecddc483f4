import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "Kartviziti çerçeveye sığdırın",
	review: "Kartviziti incele",
	photo: "Kartvizitin fotoğrafı",
	reading: "Kartvizit okunuyor… Çıkabilirsiniz, bilgiler kendiliğinden dolar.",
	offline: "Çevrimdışısınız. Kartvizit kaydedildi, bağlandığınızda okunacak.",
	failed: "Kartvizit okunamadı. Tekrar deneyin veya bilgileri yazın.",
	not_sent: "Bu kartvizit telefonunuzdan çıkmadı. Bilgileri yazın veya okutun.",
	read: "Kartviziti oku",
	unread: "Okunmamış kartvizit",
	waiting: "Okunmayı bekliyor",
	needs_details: "Bilgileri eksik",
};
