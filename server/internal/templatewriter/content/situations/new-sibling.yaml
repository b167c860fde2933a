label: New sibling
need: comfort
keywords: [
  new sibling, new baby, baby, baby brother, baby sister, new brother, new sister,
  becoming a big brother, becoming a big sister, big sibling, newborn, infant, baby coming,
  baby on the way, baby arrives, having a baby, pregnant, pregnancy, due date, adopting a baby,
  jealous of the baby, sibling jealousy, wants attention, less attention, growing family,
  baby cries, crib, be a big brother, be a big sister, new big brother, new big sister,
  expecting twins, expecting a baby, about the baby, twins arriving, twins coming, having twins,
  sibling on the way, baby in her tummy, baby in my tummy, baby in my belly, baby is due, baby born,
  sister was born, brother was born, brother arrives, sister arrives, brother is coming,
  sister is coming, brother due, sister due, second child, third child, only child, baby number,
  foster baby, c-section, breastfeeding, nursing the baby,
  ]
hints: [
  sibling, born, due, bump, big brother, big sister, little brother, little sister, regression,
  adopt,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: think, mood: worried, prop: baby }
    simple: |
      [group] Some of {hero} had a new baby at home.
      [else] With the new baby, {hero} felt left out.
      + It was baby this and baby that.
    rich: |
      [group] With a new baby around, every talk finds its way to the baby.
      [else] These days, every talk at home found its way to the new baby.
      [group] Some of {hero} had a baby at home, and knew just how that went.
      [else] {hero} had tested this by bringing up sandwiches, and it took one minute.
      + {they} {were} glad, mostly, but glad was not the only thing {they} felt.
      {they} sat at the far end of the couch and wondered who would notice.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: blanket }
    simple: |
      [group] Some of {hero} worried about a new baby.
      [else] {hero} worried about the new baby.
      + Would there be enough love to go around?
    rich: |
      [group] One of {hero} brought in a new baby’s sock, no longer than a thumb.
      [else] {hero} found one of the new baby’s socks, no longer than a thumb.
      It was odd that someone so small could change so much.
      + When a cake had to go further, everyone’s slice got thinner.
      {they} held the sock and wondered if there would be love enough to go around.
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad, prop: book }
    simple: |
      [group] At {hero}’s homes, babies came first.
      [else] The new baby left no time for {hero}.
      + “In a minute,” they always said.
    rich: |
      “In a minute,” said a grown-up, who was busy with baby things again.
      [group] Some of {hero} had collected a lot of those minutes lately.
      [else] {hero} had collected a lot of those minutes lately.
      + {they} missed the days when a minute really was one.
      {they} sat with the thing {they} had wanted to show, and waited.
  - ages: any
    scene: { room: bedroom, pose: think, mood: calm, prop: baby }
    simple: |
      [group] Some of {hero} had a baby to help with.
      [else] A new baby meant a new job for {hero}.
      + But no one had said how to do it.
    rich: |
      [group] Some of {hero} kept being told how good they would be with a new baby.
      [else] Everyone kept saying how good {hero} would be with the new baby.
      Nobody had asked if {they} wanted the job or explained how it was done.
      + Some days {they} felt proud, and some days {they} wanted to be the small {one/ones}.
      {they} looked through the bars of the crib and thought it over.

echoes:
  - ages: any
    simple: |
      Being big was hard work for {hero}.
    rich: |
      Being the big one was hard, when {hero} did not feel big at all.
  - ages: any
    simple: |
      {hero} wanted to be held, just like a baby.
    rich: |
      For a second, {hero} wished someone would scoop {them} up like the baby.
  - ages: any
    simple: |
      At least someone here needed {hero}.
    rich: |
      The question from home came back, the one about where {hero} fit now.
  - ages: any
    simple: |
      No baby could help with this job.
    rich: |
      This was no job for a baby, so it was lucky that {hero} had come.

endings:
  - ages: any
    scene: { room: living_room, pose: sit, mood: happy, prop: blanket }
    simple: |
      “I missed you, {hero},” said a grown-up.
      + The baby had not taken {their} spot.
      {they} snuggled in and told all about {companion}.
    rich: |
      “There you are,” said a grown-up, “I was just missing you.”
      It turned out that {hero}’s place had not been given to anyone.
      + The baby would get a new place, made from scratch.
      {they} squeezed in where {they} had always fit, and told all about {companion}.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: happy, prop: baby }
    simple: |
      {hero} had a story for the baby, and love to spare.
      + Babies have so much to learn.
      “Once,” {they} whispered, “{I/we} {feat}.”
    rich: |
      {hero} realized that the baby did not know one single thing yet.
      Someone would have to explain puddles, jokes, and where the snacks were kept.
      + It should be someone with experience, who had been places.
      By the crib, {they} practiced the first story: “Once, {I/we} {feat}.”
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: teddy }
    simple: |
      {hero} gave the baby a toy {companion.kind}.
      + It was just the right size.
      “There’s always time for you,” said a grown-up.
    rich: |
      {hero} went through {their} old things and chose a soft one for the baby.
      It was not {their} very best one, and nobody said it had to be.
      + Still, it had been a good friend, and it knew the work.
      {they} named it {companion}, and set it with the baby’s things.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: book }
    simple: |
      “{I/We} need a hug too,” said {hero}.
      + The baby things could wait a bit.
      The hug was as big as {land}, and all {theirs}.
    rich: |
      {hero} asked if a new baby meant less love to go around.
      “Love is not cake,” said a grown-up, “so nobody’s slice shrinks.”
      + There would be time for the baby, and there would be time like this.
      {they} told the whole adventure, and not one word of it was missed.
