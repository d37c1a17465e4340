<resources>
    <color name="brand">#CF9A66</color>
</resources>
