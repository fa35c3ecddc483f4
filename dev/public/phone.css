body {
	display: flex;
	flex-wrap: wrap;
	justify-content: center;
	align-items: flex-start;
	gap: 32px;
	margin: 16px;
	background: #e2e8f0;
	color: #0f172a;
	font:
		14px / 20px system-ui,
		sans-serif;
}
iframe {
	position: sticky;
	top: 16px;
	width: 390px;
	height: min(844px, 100vh - 56px);
	border: 12px solid #020617;
	border-radius: 40px;
	background: #020617;
}
aside {
	display: grid;
	gap: 12px;
	width: 360px;
}
section {
	display: grid;
	gap: 6px;
	padding: 12px 16px;
	border-radius: 16px;
	background: white;
	overflow-wrap: anywhere;
}
h1,
h2,
p,
ul {
	margin: 0;
	padding: 0;
}
h1 {
	font-size: 18px;
}
h2 {
	font-size: 14px;
}
ul {
	max-height: 140px;
	overflow: auto;
	list-style: none;
	white-space: pre-line;
}
li + li {
	margin-top: 6px;
	padding-top: 6px;
	border-top: 1px solid #e2e8f0;
}
img {
	width: 96px;
	margin-right: 8px;
}
[data-empty]:empty::before {
	content: attr(data-empty);
	color: #475569;
}
