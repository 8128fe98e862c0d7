appId: org.alpinetours.app
name: A ski tour shows its danger level with the validity, and offline the last copy's age
---
- launchApp
- tapOn: { id: tab-Avalanche }
- assertVisible: ".*3.Considerable.*"
- tapOn: { id: tab-Tours }
- tapOn: { id: tour-search }
- inputText: Wildes Velmhorn
- tapOn: { id: tour-row }
- scrollUntilVisible: { element: ".*Valid .* to .*" }
- setAirplaneMode: enabled
- stopApp
- launchApp
- tapOn: { id: tab-Avalanche }
- extendedWaitUntil: { visible: ".*last copy, fetched .* ago.*", timeout: 30000 }
- takeScreenshot: acceptance-10
- setAirplaneMode: disabled
