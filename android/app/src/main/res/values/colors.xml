<resources>
    <color name="brand">#143F45</color>
    <color name="accent">#D4AF37</color>
</resources>
