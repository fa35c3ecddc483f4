<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Quadrel</title>
		<link rel="stylesheet" href="/phone.css" />
		<script type="module" src="/generated/panel.js"></script>
	</head>
	<body>
		<iframe title="Quadrel" src="/"></iframe>
		<aside>
			<h1>Stand-ins</h1>
			<section>
				<h2>Caught mail</h2>
				<ul id="mail" data-empty="Sign-in codes arrive here."></ul>
			</section>
			<section>
				<h2>Camera</h2>
				<label>Sees <select data-switch="cameraPicture"></select></label>
				<label>Or a file <input id="camera-file" type="file" accept="image/*" /></label>
			</section>
			<section>
				<h2>Store</h2>
				<p id="subscription"></p>
				<label>
					The next purchase is
					<select data-switch="purchaseOutcome">
						<option>purchased</option>
						<option>cancelled</option>
						<option>failed</option>
					</select>
				</label>
				<label><input type="checkbox" data-switch="storeDown" /> The store is down</label>
				<div>
					<button type="button" id="lapse">Let the subscription lapse</button>
					<button type="button" id="new-buyer">Be a new buyer</button>
				</div>
			</section>
			<section>
				<h2>Phone</h2>
				<label><input type="checkbox" data-switch="cameraDenied" /> Camera denied</label>
				<label><input type="checkbox" data-switch="contactsDenied" /> Contacts denied</label>
				<label><input type="checkbox" data-switch="photosDenied" /> Saving photos denied</label>
				<label><input type="checkbox" data-switch="diskFull" /> Storage full</label>
				<div><button type="button" id="relaunch">Relaunch the app</button></div>
			</section>
			<section>
				<h2>Saved to contacts</h2>
				<ul id="contacts" data-empty="Nothing yet."></ul>
				<h2>Saved to photos</h2>
				<div id="photos" data-empty="Nothing yet."></div>
			</section>
		</aside>
	</body>
</html>
