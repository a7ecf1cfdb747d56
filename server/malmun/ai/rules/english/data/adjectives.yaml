COMMON_ADJECTIVE: afraid allergic amazing angry annoying available awesome awful bad beautiful big
  bigger black blue bored boring bright brilliant broken busy careful challenging cheap cheaper
  clean cold comfortable complicated confident confusing convenient cool crazy crowded curious cute
  dangerous dark deep delicious different difficult dirty double easier easy emotional entertaining
  excellent excited exciting expensive famous fantastic fascinating fast favorite favourite fine
  free fresh friendly full funny glad good great green handsome happy hard harder healthy heavy
  helpful high honest horrible hot huge hungry iced ill important impossible impressive incredible
  intense interested interesting kind large larger late lazy little local lonely long loud lovely
  lucky married medium modern necessary nervous new nice noisy normal old older peaceful perfect
  polite popular possible powerful pretty private proud quick quiet rare ready realistic red
  relaxing responsible rich romantic round sad safe safer salty scared scary serious short shy sick
  simple single sleepy slow small smaller smart sore sorry special spicy strange stressful strong
  sunny sure sweet talented tall tasty terrible thirsty tired touching tough traditional true ugly
  unique useful warm weak weird white wonderful worried wrong young younger
# Compared with -er and -est only.
SHORT_ADJECTIVE: bad big bright busy cheap clean close cold cool cute dark deep dirty early easy fast
  fat fresh funny good great happy hard healthy heavy high hot large light long loud low near new
  nice old pretty quick rich safe short slow small smart soft spicy strong sweet tall thick thin warm
  weak wide young
# Compared with "more" and "most" only.
LONG_ADJECTIVE: beautiful boring careful comfortable convenient crowded dangerous delicious difficult
  efficient exciting expensive famous helpful important interesting popular useful
# "I am boring" for "I am bored".
CAUSE_ADJECTIVE: boring exciting interesting tiring confusing surprising disappointing embarrassing
  frustrating satisfying shocking exhausting annoying depressing worrying relaxing terrifying
# Of a speaker, these are almost always meant as feelings.
FEELING_CAUSE_ADJECTIVE: boring exciting tiring confusing surprising disappointing embarrassing
  frustrating satisfying shocking exhausting depressing
FEELING_ADJECTIVE: bored excited interested tired confused surprised disappointed embarrassed
  frustrated satisfied shocked exhausted annoyed depressed relaxed amazed
# Things that cause a feeling and cannot have one.
EXPERIENCE: movie film book class lecture lesson game show story trip job work news meeting party
  concert experience drama presentation topic subject question result map flight journey match idea
  ending situation instructions rules movies books classes games results
MANNER_ADJECTIVE: good fluent careful perfect beautiful bad quiet clear correct polite easy
