import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "添加到合集",
	add_items: "添加项目",
	remove_item: "从合集中移除",
	"new": "新建合集",
	name: "合集名称",
	name_invalid: "请输入 1 至 {{max, number}} 个字符。",
	items_other: "{{count, number}} 项",
	delete_title: "删除此合集？",
	delete_message: "其中的项目会保留在资料库中。",
	none_title: "还没有合集",
	none_message: "按行程、客户或项目整理扫描记录、联系人、文档和二维码。",
	empty_title: "此合集是空的",
	empty_message: "从资料库添加扫描记录、联系人、文档或二维码。",
};
