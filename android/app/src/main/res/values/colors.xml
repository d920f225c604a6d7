<!-- These values mirror src/shared/theme. -->
<resources>
    <color name="app_accent">#00bfff</color>
    <color name="app_background">#1a1a2e</color>
    <color name="app_card">#16213e</color>
    <color name="app_text">#ffffff</color>
    <color name="app_text_secondary">#aaaacc</color>
    <color name="level_none">#1578ab</color>
    <color name="level_advisory">#ffcc00</color>
    <color name="level_caution">#ff9500</color>
    <color name="level_danger">#ff453a</color>
</resources>
