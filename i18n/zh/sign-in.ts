import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "选择您的语言",
	tagline: "扫码、名片、纸质文档。\n先看清，再存进手机。",
	with_apple: "通过 Apple 继续",
	with_google: "通过 Google 继续",
	with_email: "通过邮箱继续",
	email_intro: "我们会通过邮件向您发送登录验证码，无需密码。",
	email_label: "邮箱地址",
	email_invalid: "请输入邮箱地址，如 name@example.com。",
	send_code: "发送验证码",
	code_title: "请查收邮件",
	code_intro: "我们已向 {{email}} 发送六位验证码，十分钟内有效。",
	code_label: "登录验证码",
	code_incomplete: "请输入邮件中的六位数字。",
	sign_in: "登录",
	resend_code: "重新发送验证码",
	code_resent: "新验证码已发送。",
	terms: "条款",
	privacy: "隐私",
	notices: {
		session_ended: "您已退出登录。请重新登录，资料库仍在这部手机上。",
		account_deleted: "您的账户及其数据已删除。订阅需另行在应用商店取消。",
		library_erased: "已删除账户的资料库已从这部手机清除。",
	},
};
