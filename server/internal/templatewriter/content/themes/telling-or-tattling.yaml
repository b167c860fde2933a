young:
  titles: ["{hero} and the Big Tell", "{hero} Has News", "{hero} and the Red Berries"]
  slots: { adult: Ms. Guerrero, feeling: worry, trouble: the tattletale problem, thought: I am just a tattletale, step: speak up for safety }
  recap:
    premise: "Tansy kept climbing the high fence, but {hero} hated to tattle."
    outcome: "{adult} kept Tansy safe, and thanked {hero} for speaking up."
    role: "{their} teacher"
    slots: { trouble: Tansy’s climbing, step: tell what is not safe }
  problem:
    scene: { room: playground, pose: stand, mood: determined, prop: ball }
    simple: |
      {hero} knew all the rules.
      {they} told the teacher, {adult}, when kids broke one.
      “Rufus cut in line, and Tansy has two balls!”
      + That made six tells before lunch.
    rich: |
      {hero} knew all the rules and liked it when they were kept.
      So {they} told {their} teacher, {adult}, when Rufus cut in line.
      {they} told her when Tansy took two balls, and when Boone said “booger.”
      + Then {they} told her that Rufus was looking at {them}.
      “Is anyone hurt?” she asked each time, and no one ever was.
      + She said that those sounded like kid-sized problems.
      “Tattletale,” said Rufus, and that one stung.
  setback:
    scene: { room: playground, pose: stand, mood: worried, prop: flower }
    simple: |
      Kids said “tattletale,” so {hero} quit telling.
      Then Tansy picked some wild red berries.
      “I’ll save these to eat later,” she said.
      + {hero} kept {their} lips shut tight.
    rich: |
      “Fine, I’ll never tell anything again,” said {hero}.
      {they} zipped {their} lips and went off behind the playhouse.
      Tansy was there, picking shiny red berries from a bush by the fence.
      + They were not the kind that comes from a store.
      “It’s soup, and it will be ready to eat next recess,” said Tansy.
      + {hero} shook {their} head hard, but Tansy was not looking.
      She hid the pot under some leaves and ran off to swing.
  low_point:
    scene: { room: playground, pose: think, mood: worried }
    simple: |
      {hero}’s heart went bang, bang, bang.
      “{thought},” {they} thought.
      + But this did not feel like the other times.
    rich: |
      {hero}’s heart banged, and {their} zipped lips shook.
      The other tells had felt itchy, but this one felt cold.
      + It sat way down in {their} tummy and would not be scratched away.
      “{thought},” {they} thought.
      + If {they} told, Rufus would say that word again, and maybe Tansy would too.
      Behind the playhouse, the soup sat and waited.
  attempt:
    scene: { room: playground, pose: wave, mood: determined }
    simple: |
      Could someone get hurt, {hero} wondered.
      This time, the answer was yes.
      “Tansy has wild berries!” {they} told {adult}.
      + “This is a safety tell!”
    rich: |
      {hero} tried asking {themself} the teacher’s question, about someone getting hurt.
      Two balls could not hurt anyone, and neither could a silly word.
      But strange berries could, so this was a different kind of tell.
      + It was not for getting Tansy into trouble, but for getting her out.
      “Don’t eat that soup, Tansy!” {they} shouted.
      + Then {they} made up a name for it, so that no one could mix it up.
      “{adult}, this is a safety tell!”
  resolution:
    scene: { room: playground, pose: stand, mood: happy, prop: ball }
    simple: |
      {adult} came fast, and no one ate a berry.
      “If it’s not safe, tell me right away,” she said.
      + “And if you’re not sure, ask.”
      When Rufus cut again, {hero} just said, “My turn.”
    rich: |
      {adult} came fast, before anyone had taken a bite.
      Tansy had to wash her hands twice, and she was mad about her soup.
      “Those could have made her very sick,” {adult} told {hero}.
      + “Always bring me that kind, and if you can’t tell which kind it is, bring it anyway.”
      On the way inside, Rufus cut in line again, and {hero} took a big breath.
      + This time {they} turned toward Rufus instead.
      “I was here,” {they} said, and Rufus said, “Oh,” and moved.
older:
  titles: ["{hero} and the Promise Not to Tell", "{hero} and the Thin Ice", "{hero} Knocks on the Door"]
  slots: { adult: Ms. Delacroix, feeling: worry, trouble: a friend’s secret, thought: Telling would make me a snitch, step: tell one adult }
  recap:
    premise: "{hero}’s friend Stellan planned to cross thin ice on Sunday, and said not to tell."
    outcome: "{hero} explained Stellan’s plan, and {adult} made sure that Stellan never got near the ice."
    role: "{their} teacher"
    slots: { step: say who is in danger }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: backpack }
    simple: |
      {hero}’s friend Stellan planned to cross the frozen pond.
      “It’s for a video, so don’t tell,” said Stellan.
      The teacher, {adult}, was wiping the board.
      + It had been warm all week.
    rich: |
      {hero} was known for being able to keep {their} mouth shut.
      {they} had said nothing about Stellan’s gum, or who drew the mustache on the globe.
      Now Stellan said that after school he would bike across the frozen pond, for a video.
      + He had already thought of the title.
      It had been warm all week, and the roof outside was dripping.
      + The icicles over the door had been gone since Tuesday.
      “Not a word,” said Stellan, with a glance at the teacher, {adult}.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: bike }
    simple: |
      “That ice is too thin,” said {hero}.
      “Then don’t come, and don’t snitch,” said Stellan.
      Now he would be out there alone.
      + The last bell was ten minutes off.
    rich: |
      {hero} tried to handle it alone, first with a joke and then with facts.
      “There were ducks swimming in the middle on Sunday,” {they} said.
      That only made Stellan dig in.
      + He said that he would go fast, as though ice could be taken by surprise.
      “Fine, don’t come, I’ll prop up the phone,” he said, “just don’t snitch.”
      + So now he would be doing it with nobody there at all.
      The last bell was ten minutes away.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} felt cold right to the bone.
      “{thought},” {they} thought.
      + Stellan had trusted {them} since they were six.
    rich: |
      {hero} felt cold all the way through, as if {they} had been in the pond {themself}.
      The gum had weighed nothing, but this secret made it hard to swallow.
      + Stellan had trusted {them} with everything since first grade.
      “{thought},” {they} thought.
      + It would probably be fine, and {they} kept getting stuck on “probably.”
      Outside, the roof went drip, drip, drip.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} could live with Stellan being mad.
      But not with Stellan getting hurt.
      {they} told {adult} who, where and when.
      + “It’s today, so it can’t wait.”
    rich: |
      {hero} set the two worst endings side by side.
      In one, Stellan never spoke to {them} again, and was fine.
      {they} could not even look at the other, so that settled it.
      + Telling about the gum would have gotten him into trouble, but this would get him out.
      “This is about someone’s safety, and it’s today,” {they} told {adult}.
      + {adult} put down the eraser at once.
      {hero} gave her the who, the where and the when, and left out the globe.
  resolution:
    scene: { room: playground, pose: stand, mood: calm, prop: bike }
    simple: |
      {adult} called Stellan’s dad, who stopped him.
      Stellan ignored {hero} for a week.
      + By then, the pond was all water.
      Then he held out a stick of gum.
    rich: |
      {adult} made a call, and Stellan’s dad was waiting at the bike rack.
      Stellan knew who had told, and {hero} did not deny it.
      For nine long days, Stellan sat somewhere else.
      + “You did the right thing, and it’s allowed to feel awful,” {adult} said.
      On the tenth day, Stellan found {hero} by the pond, which was all water now.
      + He looked at it for a long time, with his hands in his sleeves.
      “I’m still mad,” he said, and he held out a stick of gum.
report:
  summaries:
    - "We read a story in which {hero} had to decide whether a problem needed an adult. Someone could have been hurt, so {hero} told, even at the risk of being called a name."
    - "In today’s story, {hero} sorted small problems that kids can handle from a safety problem that could not wait. A friend was cross for a while, and safe."
  questions:
    - "In the story, how did the hero know that this problem was different?"
    - "What is a problem that you could handle yourself? What is one that needs an adult?"
    - "What is the difference between getting someone into trouble and getting them out of it?"
    - "Who would you go to if you weren’t sure?"
  tips:
    - "Instead of “Don’t tattle,” ask {hero} “Is anyone hurt or in danger?” and then “Do you want help, or ideas to try yourself?”"
    - "Make it a family rule that a secret about someone’s safety never has to be kept, and that “I’m not sure if this is a big deal” is always a good reason to come to you."
